import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansKhmer_400Regular } from '@expo-google-fonts/noto-sans-khmer/400Regular';
import { NotoSansKhmer_700Bold } from '@expo-google-fonts/noto-sans-khmer/700Bold';
import { NotoSansLao_400Regular } from '@expo-google-fonts/noto-sans-lao/400Regular';
import { NotoSansLao_700Bold } from '@expo-google-fonts/noto-sans-lao/700Bold';
import { NotoSansMyanmar_400Regular } from '@expo-google-fonts/noto-sans-myanmar/400Regular';
import { NotoSansMyanmar_700Bold } from '@expo-google-fonts/noto-sans-myanmar/700Bold';
import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_700Bold } from '@expo-google-fonts/noto-sans-sinhala/700Bold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';

import type { Script } from './languages';
import type { FontWeight } from './theme';

/** Inter covers the Latin and Cyrillic languages, and loads before the first screen. */
export const INTER_FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const INTER_FAMILIES: Record<FontWeight, keyof typeof INTER_FONTS> = {
  '400': 'Inter_400Regular',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
  '800': 'Inter_800ExtraBold',
};

export interface ScriptFont {
  regular: number;
  bold: number;
  /** The lowest ratio of line height to font size that clips no stacked mark. */
  minLineHeightRatio: number;
}

/** Fonts that load on first use. Korean, Japanese and Chinese use the system's: theirs are 22 MB. */
export const SCRIPT_FONTS: Partial<Record<Script, ScriptFont>> = {
  arabic: { regular: NotoSansArabic_400Regular, bold: NotoSansArabic_700Bold, minLineHeightRatio: 1.7 },
  bengali: { regular: NotoSansBengali_400Regular, bold: NotoSansBengali_700Bold, minLineHeightRatio: 1.6 },
  devanagari: {
    regular: NotoSansDevanagari_400Regular,
    bold: NotoSansDevanagari_700Bold,
    minLineHeightRatio: 1.6,
  },
  khmer: { regular: NotoSansKhmer_400Regular, bold: NotoSansKhmer_700Bold, minLineHeightRatio: 1.8 },
  lao: { regular: NotoSansLao_400Regular, bold: NotoSansLao_700Bold, minLineHeightRatio: 1.65 },
  myanmar: { regular: NotoSansMyanmar_400Regular, bold: NotoSansMyanmar_700Bold, minLineHeightRatio: 1.9 },
  sinhala: { regular: NotoSansSinhala_400Regular, bold: NotoSansSinhala_700Bold, minLineHeightRatio: 1.6 },
  thai: { regular: NotoSansThai_400Regular, bold: NotoSansThai_700Bold, minLineHeightRatio: 1.6 },
};
