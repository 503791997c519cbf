import { OverlapWidget, type OverlapWidgetStyle, SvgWidget } from 'react-native-android-widget';

import { getCharacterSvg } from '@/artwork/characters';
import { NIGHT_GRADIENT } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { CompactLayout } from './CompactLayout';
import type { WidgetEntry } from './loadWidgetEntry';
import { WideLayout } from './WideLayout';

const MIN_WIDE_WIDTH = 230;

const ROOT_STYLE: OverlapWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADIUS.card,
  backgroundGradient: { from: NIGHT_GRADIENT[0], to: NIGHT_GRADIENT[2], orientation: 'TOP_BOTTOM' },
};

interface AndroidWidgetProps {
  /** Null until the app has been opened once. */
  entry: WidgetEntry | null;
  width: number;
  height: number;
}

/** The library calls these components as plain functions: they can use no hook or fragment. */
export function AndroidWidget({ entry, width, height }: AndroidWidgetProps) {
  if (!entry) {
    return (
      <OverlapWidget clickAction="OPEN_APP" style={ROOT_STYLE}>
        <SvgWidget svg={getCharacterSvg('fairy')} style={{ width, height }} />
      </OverlapWidget>
    );
  }
  const Layout = width >= MIN_WIDE_WIDTH && width > height ? WideLayout : CompactLayout;
  return (
    <OverlapWidget
      accessibilityLabel={entry.content.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.content.url }}
      style={ROOT_STYLE}
    >
      <Layout entry={entry} width={width} height={height} />
    </OverlapWidget>
  );
}
