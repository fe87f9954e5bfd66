import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** "Inactive" counts as in front: the app still shows behind a system panel. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(
    onAppState,
    () => AppState.currentState !== 'background',
  );
}

/** Whether this screen is the top one of an app that is in front. */
export function useIsSeen(): boolean {
  const isInFront = useIsInFront();
  return useIsFocused() && isInFront;
}
