import { router } from 'expo-router';

/** Goes back, or to the Chart when a link opened this screen with nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
