import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = styleSheets.get(colors) ?? StyleSheet.create(createStyles(colors));
    styleSheets.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
