import { StyleSheet, View } from 'react-native';

import { type Child, getInitial } from '@/domain/child';
import { COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { Text } from './ui/Text';

export function Avatar({ child }: { child: Pick<Child, 'name' | 'colour'> }) {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: child.colour }]}>
      <Text variant="heading" allowFontScaling={false} style={styles.initial}>
        {getInitial(child.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  // Avatar colours are light in both colour schemes.
  initial: { color: COLORS.light.text },
});
