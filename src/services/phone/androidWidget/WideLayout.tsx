import { FlexWidget } from 'react-native-android-widget';

import { SPACING } from '@/theme/metrics';

import { WIDGET_COLORS } from './widgetColors';
import { WidgetPicture, type WidgetViewProps } from './WidgetPicture';
import { WidgetText } from './WidgetText';

/** The widget size at which the text has a scale of 1. */
const BASE_SIZE = { width: 320, height: 168 };
const MIN_DETAIL_HEIGHT = 140;
const MAX_PICTURE_FRACTION = 0.44;

/** The picture beside the text. */
export function WideLayout({ entry, width, height }: WidgetViewProps) {
  const { content } = entry;
  const scale = Math.min(width / BASE_SIZE.width, height / BASE_SIZE.height);
  const pictureHeight = height - 2 * SPACING.sm;
  const pictureWidth = Math.min(pictureHeight, width * MAX_PICTURE_FRACTION);
  const textWidth = width - SPACING.sm - pictureWidth - 2 * SPACING.md;
  return (
    <FlexWidget
      style={{ width, height, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm }}
    >
      <WidgetPicture entry={entry} width={pictureWidth} height={pictureHeight} />
      <FlexWidget style={{ width: textWidth, marginLeft: SPACING.md }}>
        <WidgetText variant="title" value={content.title} scale={scale} />
        {content.count && <WidgetText variant="count" value={content.count} scale={scale} />}
        <WidgetText
          variant={content.count ? 'caption' : 'headline'}
          value={content.caption}
          scale={scale}
        />
        {content.progress !== null && <ProgressBar progress={content.progress} width={textWidth} />}
        {content.detail && height >= MIN_DETAIL_HEIGHT && (
          <WidgetText variant="detail" value={content.detail} scale={scale} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function ProgressBar({ progress, width }: { progress: number; width: number }) {
  const bar = { height: 4, borderRadius: 2 };
  return (
    <FlexWidget
      style={{ ...bar, width, marginVertical: SPACING.xs, backgroundColor: WIDGET_COLORS.border }}
    >
      <FlexWidget
        style={{ ...bar, width: width * progress, backgroundColor: WIDGET_COLORS.gold }}
      />
    </FlexWidget>
  );
}
