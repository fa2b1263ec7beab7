import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useLayoutEffect } from 'react';
import { Appearance, View } from 'react-native';

import { usePreferences } from '@/hooks/use-stores';
import { useScheme } from '@/hooks/use-theme';
import { palettes } from '@/theme/palettes';

const VARIABLES = { light: vars(palettes.light), dark: vars(palettes.dark) };

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

/** Gives the palette to class names, the navigator and the status bar. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const scheme = useScheme();

  // Told to the system, so that the keyboard and its own dialogs follow too.
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <View className="flex-1 bg-background" style={VARIABLES[scheme]}>
      <StatusBar style="auto" />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
    </View>
  );
}
