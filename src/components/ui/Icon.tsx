import { getToothSilhouetteSvg } from '@/artwork/toothSilhouette';
import type { Colors } from '@/theme/colors';
import { IconSet } from '@/theme/IconSet';
import { useTheme } from '@/theme/ThemeProvider';

import { Artwork } from './Artwork';

/** Ionicons has no tooth, so that one icon is drawn in its style. */
export type IconName = keyof typeof IconSet.glyphMap | 'tooth-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export function Icon({ name, size = 22, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  if (name === 'tooth-outline') {
    return <Artwork svg={getToothSilhouetteSvg('none', colors[color], 10)} width={size} />;
  }
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
