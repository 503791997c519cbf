import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';

// As on a phone: no focus outline, a multiline field grows, and a switch keeps its `thumbColor`.
const STYLE_CORRECTIONS = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(+ input[role='switch']) { background-color: white !important }`;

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
  document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_CORRECTIONS}</style>`);
}
