import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...props} />;
}

/** Returns the card's style, for a `Touchable` that looks like one. */
export function useCardStyle() {
  return useStyles().card;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px -4px ${colors.shadow}`,
  },
}));
