import type { PropsWithChildren } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

const TAB_BAR_HEIGHT = 66;

export function useTabBarLayout() {
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { height: TAB_BAR_HEIGHT, bottom, contentInset: bottom + TAB_BAR_HEIGHT + SPACING.md };
}

/** Returns the content style of a tab's scroll view or list, which clears the floating tab bar. */
export function useTabContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: useTabBarLayout().contentInset,
  };
}

/** Pass `isScrollable={false}` when `children` is a list that uses `useTabContentStyle`. */
export function TabScreen({
  isScrollable = true,
  children,
}: PropsWithChildren<{ isScrollable?: boolean }>) {
  const insets = useSafeAreaInsets();
  const contentStyle = useTabContentStyle();
  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
