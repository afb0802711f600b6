import construction from '../../assets/glossaries/construction.json';
import factory from '../../assets/glossaries/factory.json';
import farm from '../../assets/glossaries/farm.json';
import shipyard from '../../assets/glossaries/shipyard.json';
import type { TermDraft } from './termDraft';

export const STARTER_IDS = ['shipyard', 'construction', 'factory', 'farm'] as const;

export type StarterId = (typeof STARTER_IDS)[number];

/** Machine-written maps from a Korean term to its English form. */
const STARTERS: Record<StarterId, Record<string, string>> = { shipyard, construction, factory, farm };

export function getStarterTerms(starterId: StarterId): TermDraft[] {
  return Object.entries(STARTERS[starterId]).map(([sourceText, targetText]) => ({
    sourceLang: 'ko',
    sourceText,
    targetLang: 'en',
    targetText,
    note: null,
  }));
}
