import { z } from 'zod';

import { LANGUAGE_CODES, type LanguageCode } from '../constants/languages';
import { getLanguage } from '../i18n/i18n';
import { createPersistedStore } from './createPersistedStore';

const TEXT_SIZES = ['small', 'medium', 'large'] as const;

const languagePairSchema = z.object({ source: z.enum(LANGUAGE_CODES), target: z.enum(LANGUAGE_CODES) });
const settingsSchema = z.object({
  /** Null until the user chooses a language. */
  languages: languagePairSchema.nullable(),
  textSize: z.enum(TEXT_SIZES),
});

export type CaptionLanguages = z.infer<typeof languagePairSchema>;
export type CaptionTextSize = (typeof TEXT_SIZES)[number];

export const useSimultaneousSettingsStore = createPersistedStore<z.infer<typeof settingsSchema>>({
  name: 'simultaneousSettings',
  version: 1,
  schema: settingsSchema,
  initialState: { languages: null, textSize: 'medium' },
});

export function getCaptionLanguages(
  { languages } = useSimultaneousSettingsStore.getState(),
): CaptionLanguages {
  const target = getLanguage();
  return languages ?? { source: target === 'ko' ? 'en' : 'ko', target };
}

/** Choosing the other side's language swaps the two. */
export function setCaptionLanguage(side: keyof CaptionLanguages, language: LanguageCode): void {
  const current = getCaptionLanguages();
  const chosen = { ...current, [side]: language };
  const languages =
    chosen.source === chosen.target ? { source: current.target, target: current.source } : chosen;
  useSimultaneousSettingsStore.setState({ languages });
}

export function selectNextTextSize(): void {
  useSimultaneousSettingsStore.setState(({ textSize }) => ({
    textSize: TEXT_SIZES[(TEXT_SIZES.indexOf(textSize) + 1) % TEXT_SIZES.length],
  }));
}
