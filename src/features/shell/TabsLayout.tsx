import { Tabs } from 'expo-router/js-tabs';

import { useNotificationNavigation } from '@/components/useNotificationNavigation';
import { useTimeZoneReload } from '@/components/useTimeZoneReload';

import { TabBar, TABS } from './TabBar';
import { useDraftRecovery } from './useDraftRecovery';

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
