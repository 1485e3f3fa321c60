import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { ThemeContext } from './useTheme';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

export default function ThemeProvider({ children }) {
  const appearance = useSelector((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // The keyboard, pickers and share sheet follow the setting too.
  useEffect(() => Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance), [appearance]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
