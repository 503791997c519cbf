import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { System } from '../system';

export const phoneSystem: System = {
  getDeviceLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
      uses24HourClock: getCalendars()[0].uses24hourClock,
    };
  },
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
