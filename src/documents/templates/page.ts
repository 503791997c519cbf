import { createSvg } from '@/artwork/svg';
import { CSS_PIXELS_PER_POINT, PAGE_SIZES, type Size } from '@/domain/paper';
import type { PaperSize } from '@/domain/settings';
import { COLORS } from '@/theme/colors';

import { css, embedSvg, type Html, html } from './html';

export const INK = {
  text: '#33244D',
  secondary: COLORS.light.textSecondary,
  gold: COLORS.light.gold,
};

/** What a template contributes to a document. */
export interface TemplateOutput {
  styles: Html;
  pages: Html[];
}

/** Returns the size in CSS pixels. It is a pixel short, so that rounding cannot add a blank page. */
export function getPageBox(paperSize: PaperSize): Size {
  const { width, height } = PAGE_SIZES[paperSize];
  return {
    width: Math.floor(width * CSS_PIXELS_PER_POINT),
    height: Math.floor(height * CSS_PIXELS_PER_POINT) - 1,
  };
}

export function renderArtwork(className: string, svg: string): Html {
  return html`<div class="artwork ${className}" aria-hidden="true">${embedSvg(svg)}</div>`;
}

/** Renders `markup`, which is in the coordinates of `pageBox`, behind the page's content. */
export function renderBackground(pageBox: Size, markup: string): Html {
  return renderArtwork('background', createSvg(pageBox, markup));
}

export function renderPageStyles(paperSize: PaperSize): Html {
  const paper = PAGE_SIZES[paperSize];
  const pageBox = getPageBox(paperSize);
  return css`
    @page {
      size: ${paper.width}pt ${paper.height}pt;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    html {
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    .page {
      position: relative;
      z-index: 0;
      display: flex;
      flex-direction: column;
      align-items: center;
      width: ${pageBox.width}px;
      height: ${pageBox.height}px;
      overflow: hidden;
      background: #fff;
      color: ${INK.text};
      font-family: KeepsakeSans, sans-serif;
      overflow-wrap: break-word;
      page-break-inside: avoid;
    }
    .page + .page {
      page-break-before: always;
    }
    @media screen {
      .page + .page {
        margin-top: 24px;
      }
    }
    .display {
      font-family: KeepsakeDisplay, serif;
    }
    .handwriting {
      font-family: KeepsakeHandwriting, sans-serif;
    }
    .label {
      color: ${INK.gold};
      font-size: 13px;
      font-weight: bold;
      letter-spacing: 0.16em;
      text-transform: uppercase;
    }
    .secondary {
      color: ${INK.secondary};
    }
    .artwork {
      flex: none;
    }
    .artwork > svg {
      display: block;
      width: 100%;
      height: 100%;
    }
    .background {
      position: absolute;
      z-index: -1;
      top: 0;
      left: 0;
      width: 100%;
      height: 100%;
    }
    .divider {
      width: 240px;
      height: 18px;
    }
  `;
}
