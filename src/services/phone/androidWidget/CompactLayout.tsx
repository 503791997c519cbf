import { FlexWidget } from 'react-native-android-widget';

import { SPACING } from '@/theme/metrics';

import { WidgetPicture, type WidgetViewProps } from './WidgetPicture';
import { WidgetText } from './WidgetText';

/** The length of the shorter edge at which the text has a scale of 1. */
const BASE_EDGE = 190;
/** The height of the text row at a scale of 1, and the least that three lines need. */
const TEXT_HEIGHT = { base: 70, minimum: 56 };

/** The picture above the text, which would hide the smile if it lay over the photo. */
export function CompactLayout({ entry, width, height }: WidgetViewProps) {
  const { title, count, caption } = entry.content;
  const scale = Math.min(width, height) / BASE_EDGE;
  const innerWidth = width - 2 * SPACING.sm;
  const textHeight = Math.max(TEXT_HEIGHT.minimum, TEXT_HEIGHT.base * scale);
  return (
    <FlexWidget style={{ width, height, alignItems: 'center', paddingTop: SPACING.sm }}>
      <WidgetPicture entry={entry} width={innerWidth} height={height - SPACING.sm - textHeight} />
      <FlexWidget
        style={{
          width: innerWidth,
          height: textHeight,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <WidgetText variant={count ? 'count' : 'message'} value={count ?? caption} scale={scale} />
        {count && (
          <FlexWidget style={{ marginLeft: SPACING.xs }}>
            <WidgetText variant="title" value={title} scale={scale} />
            <WidgetText variant="caption" value={caption} scale={scale} />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
