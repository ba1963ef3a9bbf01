import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, THEME_COLORS, type ThemeName } from './tokens';

export const ThemeContext = createContext<ThemeName>('dark');

/** What a control lies on. It decides the control's own fill. */
export const SurfaceContext = createContext<'screen' | 'card' | 'sheet'>('screen');

export function useColors(): Colors {
  return THEME_COLORS[useContext(ThemeContext)];
}

/** Returns the fill that sets a control apart from whatever it lies on. */
export function useControlFill(): string {
  const colors = useColors();
  return useContext(SurfaceContext) === 'screen' ? colors.surface : colors.surfaceRaised;
}

/** Returns a hook that gives the styles for the current theme. */
export function createStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  getStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const stylesByTheme = {
    dark: StyleSheet.create(getStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(getStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return stylesByTheme[useContext(ThemeContext)];
  };
}
