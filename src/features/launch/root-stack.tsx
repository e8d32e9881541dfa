import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useColors } from '../../ui/theme';

export function RootStack(): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="index" />
      {/* The back swipe would compete with dragging on the plan and orbiting in 3D. */}
      <Stack.Screen name="project/[id]" options={{ gestureEnabled: false }} />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
