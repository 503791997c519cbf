import { escapeHtml } from '@/domain/escapeHtml';

/** Markup that is safe to insert into a document. A plain string never is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | null | Html | HtmlValue[];

function toMarkup(value: HtmlValue = null): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

/** The same tag, under the name that makes Prettier and editors read its content as CSS. */
export const css = html;

/** Inserts a drawing from `src/artwork` unescaped. `svg` must hold no text from a user. */
export function embedSvg(svg: string): Html {
  return { markup: svg };
}
