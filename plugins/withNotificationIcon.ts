import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

/** Adds the drawable that src/services/phone/notifier.ts names. Notifee has no config plugin. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon;
