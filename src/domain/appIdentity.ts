/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.toothfairyjournal';

export const APP_SCHEME = 'toothfairyjournal';

/** The container that the iOS app shares with its widget. */
export const APP_GROUP_ID = `group.${APP_ID}`;

/** The class name of the Android widget's receiver. */
export const ANDROID_WIDGET_NAME = 'Teeth';
