import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button without padding or background, which aligns with the text around it. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="compactBold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT.minimum,
    minWidth: CONTROL_HEIGHT.minimum,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
