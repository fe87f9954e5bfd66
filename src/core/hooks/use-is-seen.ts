import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** `inactive` counts as foreground: the app is visible behind a system panel. */
function useIsForeground(): boolean {
  return useSyncExternalStore(
    onAppState,
    () => AppState.currentState !== 'background',
  );
}

/** Whether this screen is the top one of an app that is in front. */
export function useIsSeen(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
