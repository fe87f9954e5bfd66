import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useServices } from '@/core/services/services-context';
import { WatchLockedScreen } from '@/features/companion/presentation/watch-boards-screen';
import { useAccess } from '@/features/premium/presentation/gate';

/** True once the fonts and the stored values have loaded. */
export const AppReadyContext = createContext(false);

export function useIsWatchLocked(): boolean {
  const { device } = useServices();
  return useAccess() === 'lapsed' && device.kind === 'watch';
}

/** Renders `children` once the app is ready, unless it is a locked watch. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const isWatchLocked = useIsWatchLocked();
  if (!use(AppReadyContext)) return null;
  return isWatchLocked ? <WatchLockedScreen /> : children;
}
