import { z } from 'zod';

import type { LanguageCode } from '../constants/languages';
import {
  getOppositeSide,
  type LanguagePair,
  languagePairSchema,
  type Side,
} from '../services/interpreter/turn';
import { createPersistedStore } from './createPersistedStore';
import { usePreferencesStore } from './preferencesStore';

const MAX_RECENT_PAIR_COUNT = 6;

const preferencesSchema = z.object({
  /** `null` until the user chooses; the pair then follows the interface language. */
  selectedPair: languagePairSchema.nullable(),
  /** Pairs that were used in a conversation, newest first. */
  recentPairs: z.array(languagePairSchema),
  isFacingHalfRotated: z.boolean(),
});

export const useInterpreterPreferencesStore = createPersistedStore<z.infer<typeof preferencesSchema>>({
  name: 'interpreterPreferences',
  version: 1,
  schema: preferencesSchema,
  initialState: { selectedPair: null, recentPairs: [], isFacingHalfRotated: true },
});

function getDefaultPair(interfaceLanguage: LanguageCode): LanguagePair {
  return { own: interfaceLanguage, facing: interfaceLanguage === 'ko' ? 'en' : 'ko' };
}

export function getLanguagePair(): LanguagePair {
  const { selectedPair } = useInterpreterPreferencesStore.getState();
  return selectedPair ?? getDefaultPair(usePreferencesStore.getState().interfaceLanguage);
}

export function useLanguagePair(): LanguagePair {
  const interfaceLanguage = usePreferencesStore((state) => state.interfaceLanguage);
  return useInterpreterPreferencesStore((state) => state.selectedPair) ?? getDefaultPair(interfaceLanguage);
}

export function hasSameLanguages(left: LanguagePair, right: LanguagePair): boolean {
  return [left.own, left.facing].every((language) => language === right.own || language === right.facing);
}

export function selectLanguagePair(selectedPair: LanguagePair): void {
  useInterpreterPreferencesStore.setState({ selectedPair });
}

export function swapLanguages(): void {
  const { own, facing } = getLanguagePair();
  selectLanguagePair({ own: facing, facing: own });
}

/** Choosing the other side's language swaps the two, so the pair never holds one language twice. */
export function selectLanguage(side: Side, language: LanguageCode): void {
  const pair = getLanguagePair();
  if (pair[getOppositeSide(side)] === language) {
    swapLanguages();
  } else {
    selectLanguagePair({ ...pair, [side]: language });
  }
}

export function addRecentPair(pair: LanguagePair): void {
  useInterpreterPreferencesStore.setState(({ recentPairs }) => ({
    recentPairs: [pair, ...recentPairs.filter((other) => !hasSameLanguages(other, pair))].slice(
      0,
      MAX_RECENT_PAIR_COUNT,
    ),
  }));
}

export function toggleRotation(): void {
  useInterpreterPreferencesStore.setState((state) => ({ isFacingHalfRotated: !state.isFacingHalfRotated }));
}
