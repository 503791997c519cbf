import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useTabBarLayout } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.chart', icon: 'tooth-outline' },
  { routeName: 'journal', labelKey: 'tabs.journal', icon: 'book-outline' },
  { routeName: 'keepsakes', labelKey: 'tabs.keepsakes', icon: 'ribbon-outline' },
  { routeName: 'children', labelKey: 'tabs.children', icon: 'people-outline' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings-outline' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, bottom } = useTabBarLayout();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.5]}
      style={[styles.container, { paddingBottom: bottom }]}
    >
      <Card role="tablist" style={[styles.bar, { height }]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRouteName}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </Card>
    </LinearGradient>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab: { labelKey, icon }, isActive, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={t(labelKey)}
      aria-selected={isActive}
      // As in the system's tab bars, the labels keep their size and a long press enlarges one.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(labelKey)}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={icon} color={color} />
      </View>
      <Text allowFontScaling={false} numberOfLines={1} variant="footnote" color={color}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.gutter,
  },
  bar: { flexDirection: 'row', padding: 4 },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  activePill: { backgroundColor: colors.accentSoft },
}));
