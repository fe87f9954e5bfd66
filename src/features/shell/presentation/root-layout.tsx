import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toasts } from '@/core/components/toasts';
import { useServices } from '@/core/services/services-context';
import { colors, durations } from '@/core/theme';
import { AppearanceProvider, useReduceMotion } from '@/core/theme/appearance';
import { useAppFonts } from '@/core/theme/use-app-fonts';
import { storageRead } from '@/features/launch/data/storage-read';
import { LaunchArea } from '@/features/launch/presentation/launch-area';

import { AppReadyContext, StartupGate } from './startup-gate';
import { useUpkeep } from './use-upkeep';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground },
};

function Screens(): ReactNode {
  const services = useServices();
  const [isStorageRead, setIsStorageRead] = useState(false);
  const isReady = useAppFonts() && isStorageRead;
  const reduceMotion = useReduceMotion();
  useUpkeep(isStorageRead);

  useEffect(() => {
    void storageRead(services).then(() => setIsStorageRead(true));
  }, [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const inPlace = { animation: reduceMotion ? 'none' : 'fade' } as const;
  return (
    <AppReadyContext value={isReady}>
      <Stack
        // A nested navigator that mounts late loses its first history entry, so
        // the board applies the gate inside its own navigator.
        screenLayout={({ route, children }) =>
          route.name === 'board' ? (
            children
          ) : (
            <StartupGate>{children}</StartupGate>
          )
        }
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'simple_push',
          animationDuration: durations.page,
        }}
      >
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Screen name="board" options={{ animation: 'none' }} />
        <Stack.Screen name="search" options={inPlace} />
        <Stack.Screen name="calling-at" options={inPlace} />
        <Stack.Screen
          name="paywall"
          options={{
            presentation: 'containedTransparentModal',
            animation: 'none',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack>
    </AppReadyContext>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={THEME}>
        <AppearanceProvider>
          <StatusBar style="light" />
          <LaunchArea>
            <Screens />
          </LaunchArea>
          <Toasts />
        </AppearanceProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
