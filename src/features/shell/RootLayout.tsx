import {
  DarkTheme,
  DefaultTheme,
  router,
  Stack,
  ThemeProvider as NavigationThemeProvider,
  usePathname,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, use, useEffect, useMemo } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/Toast';
import { useChildren } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { IsRestoringContext } from './AppProviders';
import { useAppActivation } from './useAppActivation';

const MODAL_OPTIONS = { presentation: 'modal' } as const;
const FULL_SCREEN_OPTIONS = { presentation: 'fullScreenModal', animation: 'fade' } as const;

/** Sheets and toasts would appear behind a native modal, so every screen hosts its own. */
function renderScreenLayout({ children }: PropsWithChildren) {
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <ToastHost />
    </>
  );
}

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, background, surface, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: accent, background, card: surface, text, border },
    };
  }, [colors, colorScheme]);
}

export function RootLayout() {
  const navigationTheme = useNavigationTheme();
  const hasChildren = useChildren().length > 0;
  const isRestoring = use(IsRestoringContext);
  // Welcome stays beneath an import, because on iOS an open modal cannot become the first screen.
  const isImporting = usePathname() === '/import';

  useAppActivation();

  useEffect(() => {
    if (isRestoring) router.navigate('/import');
  }, [isRestoring]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Protected guard={hasChildren}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="tooth/[toothId]" options={MODAL_OPTIONS} />
          <Stack.Screen name="move-tooth" options={MODAL_OPTIONS} />
          <Stack.Screen name="earlier-teeth" options={MODAL_OPTIONS} />
          <Stack.Screen name="celebration" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="child-form" options={MODAL_OPTIONS} />
          <Stack.Screen name="letter" options={MODAL_OPTIONS} />
          <Stack.Screen name="letter-text" options={MODAL_OPTIONS} />
          <Stack.Screen name="share-card" options={MODAL_OPTIONS} />
          <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
          <Stack.Screen name="export" options={MODAL_OPTIONS} />
          <Stack.Screen name="about" options={MODAL_OPTIONS} />
          <Stack.Screen name="legal/[page]" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!hasChildren || isImporting}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="first-child" />
        </Stack.Protected>
        <Stack.Screen name="import" options={MODAL_OPTIONS} />
      </Stack>
    </NavigationThemeProvider>
  );
}
