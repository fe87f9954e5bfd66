import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/core/theme/appearance';
import { useWidthBand } from '@/core/theme/use-width-band';

const NARROW_UNDER = 360;

interface SignRoom {
  /** The width of the detail panel; 0 where the detail is a sheet. */
  panelWidth: number;
  /** What is left for the sign, measured in text of the usual size. */
  room: number;
  isNarrow: boolean;
}

/** Shares the window between the sign and the detail panel. */
export function useSignRoom(): SignRoom {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const panelWidth =
    useWidthBand() === 'tablet'
      ? Math.min(Math.max(width * 0.35, 340), 400)
      : 0;
  const room = (width - panelWidth) / useTextScale();
  return { panelWidth, room, isNarrow: room < NARROW_UNDER };
}
