/** The phone's language and region preferences. */
export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean | null;
}
