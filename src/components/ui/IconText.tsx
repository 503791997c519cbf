import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function IconText({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} />
      <Text variant="compact">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
