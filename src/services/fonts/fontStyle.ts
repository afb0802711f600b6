import { INTER_FAMILIES } from '../../constants/fonts';
import { getScriptFontFamily } from './scriptFonts';
import type { GetFontStyle } from './types';

/** A bundled family is one weight: Android replaces it with the system font if `fontWeight` is set. */
export const getFontStyle: GetFontStyle = (script, fontWeight, isScriptFontLoaded) => {
  if (script === 'latin' || script === 'cyrillic') return { fontFamily: INTER_FAMILIES[fontWeight] };
  if (isScriptFontLoaded) return { fontFamily: getScriptFontFamily(script, fontWeight) };
  return { fontWeight };
};
