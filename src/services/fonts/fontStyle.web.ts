import { INTER_FAMILIES } from '../../constants/fonts';
import { getScriptFontFamily } from './scriptFonts';
import type { GetFontStyle } from './types';

/**
 * Browsers fall back per character, so Inter leads every stack. `fontWeight` selects the system
 * fallback's weight, and `fontSynthesis` keeps it from thickening a bundled bold file again.
 */
export const getFontStyle: GetFontStyle = (script, fontWeight, isScriptFontLoaded) => {
  const scriptFamilies = isScriptFontLoaded ? [getScriptFontFamily(script, fontWeight)] : [];
  return {
    fontFamily: [INTER_FAMILIES[fontWeight], ...scriptFamilies, 'system-ui', 'sans-serif'].join(', '),
    fontWeight,
    fontSynthesis: 'none',
    wordBreak: script === 'hangul' ? 'keep-all' : 'normal',
  };
};
