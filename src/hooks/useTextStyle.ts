import { useEffect } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { SCRIPT_FONTS } from '../constants/fonts';
import { LANGUAGES, type LanguageCode, type Script } from '../constants/languages';
import { typography, type TextVariant } from '../constants/theme';
import { getFontStyle } from '../services/fonts/fontStyle';
import { loadedScriptsStore, loadScriptFont } from '../services/fonts/scriptFonts';

const textStyles = new Map<string, TextStyle>();

function buildTextStyle(variant: TextVariant, script: Script, isScriptFontLoaded: boolean): TextStyle {
  const { fontWeight, ...metrics } = typography[variant];
  const fontStyle = getFontStyle(script, fontWeight, isScriptFontLoaded);
  const scriptFont = SCRIPT_FONTS[script];
  if (!scriptFont) return { ...metrics, ...fontStyle };

  // `letterSpacing` is omitted because it separates joined letters.
  const lineHeight = Math.ceil(metrics.fontSize * scriptFont.minLineHeightRatio);
  return { fontSize: metrics.fontSize, lineHeight, ...fontStyle };
}

/** Registers each style once: the web compiles an unregistered style on every render of every text. */
function getTextStyle(variant: TextVariant, script: Script, isScriptFontLoaded: boolean): TextStyle {
  const cacheKey = `${variant} ${script} ${isScriptFontLoaded}`;
  const style =
    textStyles.get(cacheKey) ??
    StyleSheet.create({ text: buildTextStyle(variant, script, isScriptFontLoaded) }).text;
  textStyles.set(cacheKey, style);
  return style;
}

/** Returns the font and metrics of `variant` for the script of `language`, and loads that font. */
export function useTextStyle(variant: TextVariant, language: LanguageCode): TextStyle {
  const { script } = LANGUAGES[language];
  const isScriptFontLoaded = useStore(loadedScriptsStore, (scripts) => scripts[script] ?? false);

  useEffect(() => {
    void loadScriptFont(script);
  }, [script]);

  return getTextStyle(variant, script, isScriptFontLoaded);
}
