import { TextWidget } from 'react-native-android-widget';

import { WIDGET_COLORS } from './widgetColors';

const { text, textSecondary, gold } = WIDGET_COLORS;

/** Each `fontFamily` is the name of a file in `WIDGET_FONT_PATHS`. */
const VARIANTS = {
  title: { fontFamily: 'DMSans_700Bold', fontSize: 15, color: text, maxLines: 1 },
  count: { fontFamily: 'Fraunces_700Bold', fontSize: 46, color: gold, maxLines: 1 },
  headline: { fontFamily: 'Fraunces_700Bold', fontSize: 20, color: gold, maxLines: 3 },
  message: {
    fontFamily: 'Fraunces_700Bold',
    fontSize: 19,
    color: gold,
    maxLines: 2,
    textAlign: 'center',
  },
  caption: { fontFamily: 'DMSans_500Medium', fontSize: 15, color: text, maxLines: 2 },
  detail: { fontFamily: 'DMSans_500Medium', fontSize: 12, color: textSecondary, maxLines: 2 },
} as const;

const MIN_FONT_SIZE = 12;

interface WidgetTextProps {
  variant: keyof typeof VARIANTS;
  value: string;
  scale: number;
}

export function WidgetText({ variant, value, scale }: WidgetTextProps) {
  const { maxLines, fontSize, ...style } = VARIANTS[variant];
  return (
    <TextWidget
      text={value}
      maxLines={maxLines}
      truncate="END"
      // A widget cannot scroll, so its text grows with its size instead of the system's font scale.
      allowFontScaling={false}
      style={{ ...style, fontSize: Math.max(MIN_FONT_SIZE, Math.round(fontSize * scale)) }}
    />
  );
}
