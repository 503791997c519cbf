import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '@/theme/haptics';

import { getPlatformRole } from './platformRole';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SELECTION_HAPTIC_ROLES: Role[] = ['tab', 'radio', 'checkbox', 'switch'];

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a label, and shrinks while it is pressed. */
export function Touchable({ label, role = 'button', onPress, style, ...props }: TouchableProps) {
  const platformRole = getPlatformRole(role);
  const isSelected = props['aria-selected'] ?? props['aria-checked'] === true;
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (SELECTION_HAPTIC_ROLES.includes(role)) playHaptic('selection');
    onPress?.();
  }

  return (
    <AnimatedPressable
      role={platformRole}
      aria-label={label}
      onPress={onPress && handlePress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 90 }))}
      onPressOut={() => scale.set(withSpring(1))}
      style={[style, animatedStyle]}
      {...props}
      {...(platformRole !== role && { 'aria-selected': isSelected, 'aria-checked': undefined })}
    />
  );
}
