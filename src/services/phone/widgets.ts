import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAME } from '@/domain/appIdentity';

import type { Widgets } from '../widgets';
import { renderAndroidWidget } from './androidWidget/renderAndroidWidget';
import { getWidgetDirectory } from './widgetDirectory';

export const phoneWidgets: Widgets = {
  getSharedDirectory: getWidgetDirectory,

  async reloadWidgets() {
    if (Platform.OS === 'ios') return ExtensionStorage.reloadWidget();
    await requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: renderAndroidWidget,
    });
  },

  requestPin: () => requestPinWidget({ widgetName: ANDROID_WIDGET_NAME }),
};
