import type { DeviceLocale } from '@/domain/deviceLocale';

export const EMPTY_LOCALE: DeviceLocale = {
  languageTags: [],
  regionCode: null,
  currencyCode: null,
  uses24HourClock: null,
};

export const US_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  regionCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: null,
};
