import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Text } from './Text';

export function Badge({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[useStyles().badge, style]}>
      <Text variant="captionBold" color="accent" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 32,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
