import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
