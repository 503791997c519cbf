import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  /** For screen readers. Wrap the button in a `Field` to show it. */
  label: string;
  value: string;
  onPress: () => void;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** Looks like a text field and opens a picker. */
export function SelectButton({
  label,
  value,
  onPress,
  isPlaceholder,
  isInvalid,
  isDisabled,
  leading,
  trailing,
}: SelectButtonProps) {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      disabled={isDisabled}
      onPress={onPress}
      style={[inputStyles.input, isInvalid && inputStyles.invalid, styles.row]}
    >
      {leading}
      <Text color={isPlaceholder ? 'textSecondary' : 'text'} style={styles.value}>
        {value}
      </Text>
      {trailing ?? (!isDisabled && <Icon name="chevron-down" size={18} color="textSecondary" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flexGrow: 1 },
});
