/** Widgets are drawn natively, so they cannot use the fonts that the app loads at launch. */
export const WIDGET_FONT_PATHS = [
  '@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf',
  '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
  '@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf',
].map((modulePath) => require.resolve(modulePath));
