import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from './TabBar';
import { useDraftRecovery } from './useDraftRecovery';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useTimeZoneReload } from './useTimeZoneReload';

export function TabsLayout() {
  useNotificationNavigation();
  useDraftRecovery();
  useTimeZoneReload();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
