import { useWindowDimensions } from 'react-native';

const PHONE_FROM = 280;
const TABLET_FROM = 700;

/** The look that suits the window. It says nothing about the device. */
export function useWidthBand(): 'watch' | 'phone' | 'tablet' {
  const { width } = useWindowDimensions();
  if (width < PHONE_FROM) return 'watch';
  return width < TABLET_FROM ? 'phone' : 'tablet';
}
