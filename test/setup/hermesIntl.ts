// Removes what Hermes lacks from Node's Intl, so that tests see what a phone sees.
for (const name of [
  'PluralRules',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
  'RelativeTimeFormat',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl, 'supportedValuesOf');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
