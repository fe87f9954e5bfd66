import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/core/theme/appearance';
import { PHONE_FROM, useWidthBand } from '@/core/theme/use-width-band';

import {
  COMPACT_MIN_WIDTH,
  getRowLayout,
  type RowLayout,
} from './row/row-layout';

interface SignLayout {
  /** The width of the detail panel; 0 where the detail is a sheet. */
  panelWidth: number;
  rowLayout: RowLayout;
  isNarrow: boolean;
}

/** Divides the window's width between the sign and the detail panel. */
export function useSignLayout(): SignLayout {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const textScale = useTextScale();
  const preferredPanelWidth = Math.min(Math.max(width * 0.35, 340), 400);
  // With large text, the sign may need the whole width of a tablet.
  const hasPanel =
    useWidthBand() === 'tablet' &&
    (width - preferredPanelWidth) / textScale >= PHONE_FROM;
  const panelWidth = hasPanel ? preferredPanelWidth : 0;
  const signWidth = (width - panelWidth) / textScale;
  return {
    panelWidth,
    rowLayout: getRowLayout(signWidth),
    isNarrow: signWidth < COMPACT_MIN_WIDTH,
  };
}
