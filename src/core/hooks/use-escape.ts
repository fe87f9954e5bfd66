import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Lets a browser's Escape key close the top screen. */
export function useEscape(close: () => void): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.repeat) close();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
