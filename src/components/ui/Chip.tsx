import type { StyleProp, ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, DISABLED_OPACITY, RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  isDisabled = false,
  style,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onAccent' : 'accent';

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="captionBold" color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: CONTROL_HEIGHT.minimum,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.accentSoft,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
}));
