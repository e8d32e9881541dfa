import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from './root-stack';
import { StorageErrorScreen } from './storage-error-screen';
import { EntitlementProvider } from '../../project/premium/entitlement-provider';
import { SessionProvider } from '../../session/session-provider';
import { LoadingState } from '../../ui/loading-state';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <EntitlementProvider>
        <SessionProvider
          renderLoading={() => <LoadingState label="Opening your decks…" />}
          renderStorageError={(retry) => <StorageErrorScreen onRetry={retry} />}
        >
          <RootStack />
        </SessionProvider>
      </EntitlementProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
