import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} />
      <Text variant="compact" color={isChecked ? 'text' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is higher than the line of text, and overlaps the gaps around it.
  row: {
    minHeight: CONTROL_HEIGHT.minimum,
    marginVertical: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
