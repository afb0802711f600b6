import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { INTER_FONTS } from '../constants/fonts';

/** Returns true once the first screen's fonts have loaded, or failed and left the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...INTER_FONTS, ...Ionicons.font });
  return isLoaded || error !== null;
}
