import { drawScallopedBorder } from '@/artwork/borders';
import { getCharacterSvg } from '@/artwork/characters';
import { DIVIDER_SVG, getHangingStarsSvg } from '@/artwork/ornaments';
import { getSealSvg } from '@/artwork/seal';
import { type Palette, PALETTES } from '@/artwork/shapes';
import { getStampSvg } from '@/artwork/stamp';
import type { Letter } from '@/domain/keepsake';
import type { LetterTemplateId } from '@/domain/keepsakeDoc';
import type { Size } from '@/domain/paper';
import { countCharacters } from '@/domain/text';
import type { Localization } from '@/i18n/localization';

import { renderFittedText } from './fittedText';
import { css, type Html, html } from './html';
import { getPageBox, renderArtwork, renderBackground, type TemplateOutput } from './page';
import { limitLineBreaks } from './textFitting';

const LETTER_PALETTES: Record<LetterTemplateId, Palette> = {
  firstTooth: PALETTES.lilac,
  wellBrushed: PALETTES.mint,
  brave: PALETTES.coral,
  late: PALETTES.blue,
  missingTooth: PALETTES.teal,
  keepTooth: PALETTES.rose,
  lastTooth: PALETTES.gold,
};

const SIDE_PADDING = 108;
/** The height of the letterhead, the signature and the padding together. */
const RESERVED_HEIGHT = 550;
const GREETING_HEIGHT = 60;
const SEAL_WIDTH = 88;
const MAX_GREETING_LENGTH = 60;
const MAX_LINE_BREAK_COUNT = 12;

function renderStyles({ ink }: Palette): Html {
  return css`
    .page {
      padding: 88px ${SIDE_PADDING}px 82px;
    }
    .character {
      width: 176px;
      height: 154px;
    }
    .hanging-stars {
      position: absolute;
      top: 71px;
      left: 104px;
      width: 150px;
      height: 170px;
    }
    .stamp {
      position: absolute;
      top: 90px;
      right: 92px;
      width: 140px;
      height: 146px;
    }
    .label {
      margin-top: 6px;
    }
    .address {
      margin: 3px 0 8px;
      font-size: 13px;
    }
    .accent {
      color: ${ink};
    }
    main {
      margin-top: auto;
      padding-top: 8px;
    }
    .greeting {
      margin-bottom: 8px;
    }
    footer {
      display: flex;
      align-items: center;
      margin-bottom: auto;
    }
    .signature {
      margin-bottom: 4px;
    }
    .seal {
      width: ${SEAL_WIDTH}px;
      height: 108px;
    }
  `;
}

/** A short first line with more text after it is the greeting, which is set larger. */
function renderBody(body: string, { width, height }: Size): Html {
  const box = { typeface: 'handwriting', lineHeight: 1.2, maxFontSize: 38, width, height } as const;
  const text = limitLineBreaks(body, MAX_LINE_BREAK_COUNT);
  const [firstLine = '', ...otherLines] = text.split('\n');
  if (otherLines.length === 0 || countCharacters(firstLine) > MAX_GREETING_LENGTH) {
    return renderFittedText('message', text, box);
  }
  const greetingBox = { ...box, maxFontSize: 50, height: GREETING_HEIGHT };
  const messageBox = { ...box, height: height - GREETING_HEIGHT };
  return html`
    ${renderFittedText('greeting accent', firstLine, greetingBox)}
    ${renderFittedText('message', otherLines.join('\n').trim(), messageBox)}
  `;
}

function renderSignature(letter: Letter, { t, formatter }: Localization, width: number): Html {
  const { tooth } = letter.record;
  const signature = t(`keepsakes.signature.${letter.toothCharacter}`);
  const receipt = `${t(`teeth.names.${tooth.position}`)} · ${formatter.formatLostDate(tooth)}`;
  return html`<div>
    ${renderFittedText('signature accent', signature, { typeface: 'handwriting', maxFontSize: 54, lineHeight: 1.2, width, height: 66 })}
    ${renderFittedText('secondary', receipt, { typeface: 'sans', maxFontSize: 13, lineHeight: 1.4, width, height: 38 })}
  </div>`;
}

export function renderLetter(letter: Letter, localization: Localization): TemplateOutput {
  const { templateId, toothCharacter, record } = letter;
  const { t } = localization;
  const palette = LETTER_PALETTES[templateId];
  const pageBox = getPageBox(letter.paperSize);
  const width = pageBox.width - 2 * SIDE_PADDING;

  const page = html`<section class="page">
    ${renderBackground(pageBox, drawScallopedBorder(pageBox, palette))}
    ${renderArtwork('hanging-stars', getHangingStarsSvg(palette))}
    ${renderArtwork('stamp display accent', getStampSvg(templateId, palette, record.ordinal))}
    ${renderArtwork('character', getCharacterSvg(toothCharacter))}
    <p class="label">${t(`keepsakes.letter.letterhead.${toothCharacter}`)}</p>
    <p class="address secondary">${t(`keepsakes.letter.address.${toothCharacter}`)}</p>
    ${renderArtwork('divider', DIVIDER_SVG)}
    <main>${renderBody(letter.body, { width, height: pageBox.height - RESERVED_HEIGHT })}</main>
    <footer>
      ${renderSignature(letter, localization, width - SEAL_WIDTH)}
      ${renderArtwork('seal', getSealSvg(palette))}
    </footer>
  </section>`;
  return { styles: renderStyles(palette), pages: [page] };
}
