import fc from 'fast-check';

import { createFileName } from './outputFile';

it.each([
  ['Zoë Łucja', 'Zoë-Łucja-Letter.pdf'],
  ['乳牙', '乳牙-Letter.pdf'],
  ['../..', 'Letter.pdf'],
  ['100% #1?', '100-1-Letter.pdf'],
])('names the file for %s %s', (childName, expectedFileName) => {
  expect(createFileName([childName, 'Letter'], 'pdf')).toBe(expectedFileName);
});

it('keeps no character that a file system reserves', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (childName) => {
      expect(createFileName([childName, 'Letter'], 'pdf')).toMatch(/^\w[\w-]*\.pdf$/);
    }),
    { seed: 1 },
  );
});
