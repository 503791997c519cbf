import { type Html, html } from './html';
import { BLANK_LINE_RATIO, fitFontSize, type TextBox } from './textFitting';

/** Renders `text` with its line breaks, at the largest font size that fits `box`. */
export function renderFittedText(className: string, text: string, box: TextBox): Html {
  const blankLineStyle = `height: ${box.lineHeight * BLANK_LINE_RATIO}em`;
  const lines = text
    .split('\n')
    .map((line) =>
      line ? html`<p dir="auto">${line}</p>` : html`<p style="${blankLineStyle}"></p>`,
    );
  const style = `font-size: ${fitFontSize(text, box)}px; line-height: ${box.lineHeight}; width: ${box.width}px`;
  return html`<div class="${box.typeface} ${className}" style="${style}">${lines}</div>`;
}
