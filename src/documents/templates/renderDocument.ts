import type { PaperSize } from '@/domain/settings';

import { css, type Html, html } from './html';
import { getPageBox, renderPageStyles, type TemplateOutput } from './page';

/** TrueType files in base64. iOS loads no local file from HTML that it prints. */
export type DocumentFonts = Record<'sans' | 'sansBold' | 'display' | 'handwriting', string>;

interface DocumentOptions {
  title: string;
  language: string;
  paperSize: PaperSize;
  fonts: DocumentFonts;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

function renderFontFace(family: string, weight: string, base64: string): Html {
  const source = `url(data:font/ttf;base64,${base64})`;
  return css`
    @font-face {
      font-family: ${family};
      font-weight: ${weight};
      src: ${source};
    }
  `;
}

/** Returns a self-contained document, which both the preview and the printer take. */
export function renderDocument(
  { styles, pages }: TemplateOutput,
  { title, language, paperSize, fonts }: DocumentOptions,
): string {
  const styleSheets = [
    renderFontFace('KeepsakeSans', 'normal', fonts.sans),
    renderFontFace('KeepsakeSans', 'bold', fonts.sansBold),
    renderFontFace('KeepsakeDisplay', 'normal', fonts.display),
    renderFontFace('KeepsakeHandwriting', 'normal', fonts.handwriting),
    renderPageStyles(paperSize),
    styles,
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${getPageBox(paperSize).width}" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        <style>
          ${styleSheets}
        </style>
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}
