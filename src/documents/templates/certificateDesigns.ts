import { drawGoldFrame, drawGuillocheBorder, drawStripedBorder } from '@/artwork/borders';
import { getLaurelSvg, getRingSvg, getRosetteSvg } from '@/artwork/emblems';
import { drawNightSky } from '@/artwork/nightSky';
import { GOLD, type Palette, PALETTES } from '@/artwork/shapes';
import type { CertificateTemplateId } from '@/domain/keepsakeDoc';
import type { Size } from '@/domain/paper';
import type { ToothCharacter } from '@/domain/settings';

import { css, type Html } from './html';

interface CertificateDesign {
  palette: Palette;
  drawBackground: (pageBox: Size, palette: Palette) => string;
  getEmblemSvg: (toothCharacter: ToothCharacter, palette: Palette) => string;
  /** Follows the rules that all certificates share. */
  styles: Html;
}

export const CERTIFICATE_DESIGNS: Record<CertificateTemplateId, CertificateDesign> = {
  lostTooth: {
    palette: PALETTES.lilac,
    drawBackground: drawGuillocheBorder,
    getEmblemSvg: getRosetteSvg,
    styles: css`
      header {
        padding-top: 20px;
      }
      .emblem {
        order: 1;
        margin: 14px 0 0;
      }
    `,
  },

  bravery: {
    palette: PALETTES.coral,
    drawBackground: drawStripedBorder,
    getEmblemSvg: getLaurelSvg,
    styles: css`
      .banner {
        margin-top: 12px;
        padding: 6px 30px 8px;
        background: ${PALETTES.coral.ink};
        color: #fff;
        clip-path: polygon(0 0, 100% 0, 96% 50%, 100% 100%, 0 100%, 4% 50%);
      }
    `,
  },

  allTwenty: {
    palette: PALETTES.lilac,
    drawBackground: (pageBox, { base, tint }) =>
      drawNightSky(pageBox, {
        height: 566,
        starfieldHeight: 330,
        cloudColors: [base, tint, '#fff'],
      }) + drawGoldFrame(pageBox, 44),
    getEmblemSvg: (toothCharacter) => getRingSvg(toothCharacter, 'tooth'),
    styles: css`
      .page {
        padding: 70px 96px 62px;
      }
      header {
        height: 490px;
        color: #fff;
      }
      header .label {
        color: ${GOLD.base};
      }
    `,
  },
};
