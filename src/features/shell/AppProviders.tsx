import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createContext, type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToothCharacterContext } from '@/components/Mascot';
import { LocalizationProvider } from '@/i18n/LocalizationProvider';
import { type Services, ServicesContext } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectLocalization, selectToothCharacter } from '@/store/selectors';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { LaunchErrorScreen } from './LaunchErrorScreen';
import { useLaunch } from './useLaunch';

/** True when the app was launched to restore a backup over an unreadable database. */
export const IsRestoringContext = createContext(false);

/** Keeps the splash screen up until the store is ready, then renders `children` with every provider. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { launchState, relaunch } = useLaunch(services);
  const isLoading = launchState.status === 'loading';

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {launchState.status === 'failed' && (
            <LaunchErrorScreen error={launchState.error} onRelaunch={relaunch} />
          )}
          {launchState.status === 'ready' && (
            <StoreProvider store={launchState.store}>
              <IsRestoringContext value={launchState.isRestoring}>
                <SettingsProviders>
                  <KeyboardProvider>{children}</KeyboardProvider>
                </SettingsProviders>
              </IsRestoringContext>
            </StoreProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SettingsProviders({ children }: PropsWithChildren) {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const localization = useAppSelector(selectLocalization);
  const toothCharacter = useAppSelector(selectToothCharacter);
  return (
    <ThemeProvider appearance={appearance}>
      <LocalizationProvider localization={localization}>
        <ToothCharacterContext value={toothCharacter}>{children}</ToothCharacterContext>
      </LocalizationProvider>
    </ThemeProvider>
  );
}
