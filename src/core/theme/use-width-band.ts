import { useWindowDimensions } from 'react-native';

import { useTextScale } from './appearance';

export const PHONE_FROM = 280;
const TABLET_FROM = 700;
const TALL_FROM = 520;

/** The look that suits the window. It says nothing about the device. */
export function useWidthBand(): 'watch' | 'phone' | 'tablet' {
  const { width } = useWindowDimensions();
  if (width < PHONE_FROM) return 'watch';
  return width < TABLET_FROM ? 'phone' : 'tablet';
}

/** Whether text at the user's size needs a whole line to itself. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < PHONE_FROM;
}

/** Whether a fixed header would leave too little room beneath it. */
export function useIsShort(): boolean {
  return useWindowDimensions().height / useTextScale() < TALL_FROM;
}
