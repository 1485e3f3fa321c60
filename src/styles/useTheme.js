import { createContext, useContext } from 'react';

import { LIGHT_THEME } from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

const stylesByFactory = new WeakMap();

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, new Map());
  const stylesByTheme = stylesByFactory.get(createStyles);
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, createStyles(theme));
  return stylesByTheme.get(theme);
}
