import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';

/** Defines the React Native functions that the app calls and react-native-web lacks. */
export function defineMissingReactNativeApis(): void {
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Appearance, {
    setColorScheme(colorScheme: string) {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  });
  // A text field draws its own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}
