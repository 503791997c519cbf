import { Text } from 'react-native';

import type { HtmlPreviewProps } from '@/services/htmlPreview';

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

export function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return <Text aria-label={accessibilityLabel}>{extractText(html)}</Text>;
}
