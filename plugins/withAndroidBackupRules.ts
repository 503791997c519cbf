import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { join } from 'node:path';

import { writeFiles } from './writeFiles';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

/** The `file` domain is the document directory, which holds the database and the photos. */
const RULES_BY_PATH = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer><include domain="file" path="."/></device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  // Earlier versions cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeFiles(join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res'), RULES_BY_PATH);
      return modConfig;
    },
  ]);

/**
 * Turns cloud backup off and keeps phone-to-phone transfer on. `allowBackup: false` would also turn
 * the transfer off before Android 12.
 */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });

export default withAndroidBackupRules;
