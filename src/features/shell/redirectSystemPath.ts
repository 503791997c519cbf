import { router } from 'expo-router';

const ROOT_URL_PATTERN = /^[\w-]+:\/\/\/?$/;

/**
 * Handles the widget's link to the Chart in a running app. The router's own handling closes open
 * forms without asking about their changes, and `dismissTo` asks.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (initial || !ROOT_URL_PATTERN.test(path) || !router.canDismiss()) return path;
  router.dismissTo('/');
  return null;
}
