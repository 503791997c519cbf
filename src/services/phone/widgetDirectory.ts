import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { APP_GROUP_ID } from '@/domain/appIdentity';

/** The iOS widget is another process and reads the App Group. The Android widget runs in the app. */
export function getWidgetDirectory(): string {
  const container =
    Platform.OS === 'ios' ? Paths.appleSharedContainers[APP_GROUP_ID] : Paths.document;
  if (!container) throw new Error(`The build has no entitlement for App Group ${APP_GROUP_ID}`);
  return `${container.uri}widget/`;
}
