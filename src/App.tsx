import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/services';

void preventAutoHideAsync();

const routeContext = require.context('./app');

/** `children` are rendered above the routes, inside the app's providers. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
