import { BitcountPropSingle_400Regular } from '@expo-google-fonts/bitcount-prop-single/400Regular';
import { BitcountPropSingle_500Medium } from '@expo-google-fonts/bitcount-prop-single/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fonts } from '.';

/** Loads the fonts, and says when text may be laid out. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.sign]: BitcountPropSingle_500Medium,
    [fonts.largeSign]: BitcountPropSingle_400Regular,
    [fonts.text]: Inter_400Regular,
    [fonts.strong]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  // A browser redraws text by itself when its font arrives.
  return Platform.OS === 'web' || loaded || error !== null;
}
