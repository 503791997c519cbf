import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndroidWidget } from './androidWidget/renderAndroidWidget';

/** Call it at the top level of an entry point: Android runs the task without mounting the app. */
export function registerAndroidWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(await renderAndroidWidget(widgetInfo));
  });
}
