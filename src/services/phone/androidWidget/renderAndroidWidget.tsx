import type { WidgetInfo } from 'react-native-android-widget';

import { systemClock } from '../../clock';
import { createPhoneFiles } from '../files';
import { getWidgetDirectory } from '../widgetDirectory';
import { AndroidWidget } from './AndroidWidget';
import { loadWidgetEntry } from './loadWidgetEntry';

/** Reads only the published files, because the headless task has no store or database. */
export async function renderAndroidWidget({ width, height }: WidgetInfo) {
  const entry = await loadWidgetEntry(
    createPhoneFiles(),
    getWidgetDirectory(),
    systemClock.getNow(),
  );
  return <AndroidWidget entry={entry} width={width} height={height} />;
}
