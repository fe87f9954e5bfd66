import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

// In a file of its own, or adding a route would run the entry a second time.
export function Routes(
  props: Omit<ComponentProps<typeof ExpoRoot>, 'context'>,
): ReactNode {
  return <ExpoRoot context={require.context('./app')} {...props} />;
}
