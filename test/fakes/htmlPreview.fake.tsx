import { Text } from 'react-native';

import type { HtmlPreviewProps } from '@/services/htmlPreview';

export const HTML_PREVIEW_TEST_ID = 'html-preview';

const ENTITIES: Record<string, string> = { lt: '<', gt: '>', quot: '"', amp: '&' };

/** Returns the text that a browser would show for `html`. */
export function extractText(html: string): string {
  return html
    .replace(/<head>[^]*<\/head>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(lt|gt|quot|amp);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();
}

export function FakeHtmlPreview({ html }: HtmlPreviewProps) {
  return <Text testID={HTML_PREVIEW_TEST_ID}>{extractText(html)}</Text>;
}
