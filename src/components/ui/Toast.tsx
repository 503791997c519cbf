import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { useTabBarLayout } from './TabScreen';
import { Text } from './Text';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (text1 ? <ToastMessage message={text1} /> : null),
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows toasts above the tab bar or a sticky button. A native modal needs a host of its own. */
export function ToastHost() {
  const { contentInset } = useTabBarLayout();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={contentInset} />;
}

function ToastMessage({ message }: { message: string }) {
  return (
    <View style={useStyles().toast}>
      <Text variant="compactBold" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
}));
