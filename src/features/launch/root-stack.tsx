import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, useColorScheme } from 'react-native';

import { useColors } from '../../ui/theme';

export function RootStack(): ReactElement {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  // The theme also colors the native container, which shows around a screen in a transition.
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} screenListeners={{ blur: Keyboard.dismiss }}>
        <Stack.Screen name="index" />
        {/* The back swipe would compete with dragging on the plan and orbiting in 3D. */}
        <Stack.Screen name="project/[id]" options={{ gestureEnabled: false }} />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ThemeProvider>
  );
}
