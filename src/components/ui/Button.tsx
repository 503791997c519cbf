import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, DISABLED_OPACITY, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={[colors.accentHighlight, colors.accent]} style={styles.gradient} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="bodyBold" color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: {
    minHeight: CONTROL_HEIGHT.large,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  secondary: { backgroundColor: colors.accentSoft },
  plain: {},
  danger: { backgroundColor: colors.dangerSoft },
  disabled: { opacity: DISABLED_OPACITY },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.control },
}));
