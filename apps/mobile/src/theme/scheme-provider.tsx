import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/lib/storage/preferences.store';
import { PALETTES } from './palette';
import { PaletteScope } from './palette-scope';
import { SchemeContext } from './use-palette.hook';

/** Applies the chosen theme to the app, its navigators and the system's own controls. */
export function SchemeProvider({ children }: PropsWithChildren) {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { ground } = PALETTES[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(ground);
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [ground, scheme, theme]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider
        value={{ ...base, colors: { ...base.colors, background: ground } }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PaletteScope className="flex-1 bg-ground">{children}</PaletteScope>
      </ThemeProvider>
    </SchemeContext>
  );
}
