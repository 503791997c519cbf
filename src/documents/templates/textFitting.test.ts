import fc from 'fast-check';

import { fitFontSize, limitLineBreaks, type TextBox } from './textFitting';

const BOX: TextBox = { typeface: 'sans', maxFontSize: 20, lineHeight: 1, width: 150, height: 20 };

describe('fitFontSize', () => {
  it('keeps the largest size for a text that fits', () => {
    expect(fitFontSize('Mila', BOX)).toBe(20);
  });

  it('shrinks a text that is too wide', () => {
    expect(fitFontSize('W'.repeat(10), BOX)).toBe(15);
  });

  it('shrinks a text that has too many lines', () => {
    expect(fitFontSize('a\nb', BOX)).toBe(10);
  });
});

describe('limitLineBreaks', () => {
  it('turns surplus line breaks into spaces', () => {
    expect(limitLineBreaks('a\nb\nc\n\nd', 1)).toBe('a\nb c d');
  });

  it('keeps one blank line of several', () => {
    expect(limitLineBreaks('a\r\n \r\n\r\nb', 1)).toBe('a\n\nb');
  });

  it('keeps every word', () => {
    const listWords = (text: string) => text.split(/\s+/).filter(Boolean);
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', '🦷', ' ', '\n') }), (text) => {
        expect(listWords(limitLineBreaks(text, 2))).toEqual(listWords(text));
      }),
      { seed: 1 },
    );
  });
});
