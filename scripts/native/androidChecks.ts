import assert from 'node:assert/strict';
import { accessSync } from 'node:fs';
import { join } from 'node:path';

import { ANDROID_WIDGET_NAME, APP_ID } from '@/domain/appIdentity';
import { LANGUAGES } from '@/domain/language';

import { readNativeStrings } from '../../plugins/nativeStrings';
import { listMergedPermissions } from './androidPermissions';
import { listExpoAndroidProjects } from './autolinking';
import { type Checks, readText } from './project';

/** docs/release.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

export function createAndroidChecks(projectDirectory: string): Checks {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');
  const readResource = (path: string) => readText(mainDirectory, 'res', path);
  const readWidgetLibraryFile = (path: string) =>
    readText(projectDirectory, 'node_modules/react-native-android-widget/android/src/main', path);

  return {
    'requests only the permissions that it uses': async () => {
      assert.deepEqual(await listMergedPermissions(projectDirectory), EXPECTED_PERMISSIONS);
      assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
    },

    'applies the backup rules': () => {
      assert.match(manifest, /android:allowBackup="true"/);
      assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
      assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
    },

    'excludes the journal from cloud backup': () => {
      assert.match(
        readResource('xml/data_extraction_rules.xml'),
        /<cloud-backup>.*<exclude domain="file" path="\."\/>.*<\/cloud-backup>/,
      );
      assert.match(readResource('xml/backup_rules.xml'), /<exclude domain="file" path="\."\/>/);
    },

    'includes the journal in a device transfer': () => {
      assert.match(
        readResource('xml/data_extraction_rules.xml'),
        /<device-transfer><include domain="file" path="\."\/>/,
      );
      assert.match(
        readResource('xml-v28/backup_rules.xml'),
        /<include domain="file" path="\." requireFlags="deviceToDeviceTransfer"\/>/,
      );
    },

    'registers the widget receiver': () => {
      const receiver = `<receiver android:name=".widget.${ANDROID_WIDGET_NAME}" android:exported="false"`;
      assert.match(manifest, new RegExp(receiver));
      accessSync(
        join(mainDirectory, 'java', ...APP_ID.split('.'), `widget/${ANDROID_WIDGET_NAME}.java`),
      );
    },

    'offers a resizable widget with a picker preview': () => {
      const resourceName = ANDROID_WIDGET_NAME.toLowerCase();
      const providerInfo = readResource(`xml/widgetprovider_${resourceName}.xml`);
      assert.match(providerInfo, /android:resizeMode="horizontal\|vertical"/);
      assert.match(providerInfo, /android:previewImage=/);
      accessSync(join(mainDirectory, `res/drawable/${resourceName}_preview.png`));
    },

    'gives the rendered widget to the launcher only': () => {
      for (const path of ['AndroidManifest.xml', 'AndroidManifestNew.xml']) {
        assert.doesNotMatch(readWidgetLibraryFile(path), /android:exported="true"/);
      }
      const source = readWidgetLibraryFile('java/com/reactnativeandroidwidget/RNWidget.java');
      assert.match(source, /setImageViewBitmap/);
      assert.doesNotMatch(source, /setImageViewUri/);
    },

    'declares the Maven repository that holds Notifee’s core': () => {
      const properties = readText(projectDirectory, 'android/gradle.properties');
      const [, url = ''] = /^android\.extraMavenRepos=.*"url":"(.+?)"/m.exec(properties) ?? [];
      accessSync(join(projectDirectory, 'android/app', url, 'app/notifee/core'));
    },

    'has the notification icon': () => {
      accessSync(join(mainDirectory, 'res/drawable-xxxhdpi/notification_icon.png'));
    },

    'links the billing module': () => {
      const classNames = listExpoAndroidProjects(projectDirectory).flatMap(({ modules }) =>
        modules.map(({ classifier }) => classifier),
      );
      assert.match(classNames.join('\n'), /\.StoreBillingModule$/m);
    },

    'declares and translates every language': () => {
      for (const language of LANGUAGES) {
        assert.match(readResource('xml/locales_config.xml'), new RegExp(`"${language}"`));
        const path = `values-b+${language.replace('-', '+')}/strings.xml`;
        const { widgetName } = readNativeStrings(language);
        assert.ok(readResource(path).includes(widgetName), `${path} lacks "${widgetName}"`);
      }
    },
  };
}
