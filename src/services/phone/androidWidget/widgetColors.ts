import type { ColorProp } from 'react-native-android-widget';

import { type Colors, NIGHT_COLORS } from '@/theme/colors';

/** The theme types its colours as `string`. The library's type names the two formats they have. */
export const WIDGET_COLORS = NIGHT_COLORS as Record<keyof Colors, ColorProp>;
