import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import type { TermLanguages } from '../../../services/glossaries/termDraft';

/** Returns the languages of `latestTerm`, or else Korean with the user's language. */
export function useDefaultTermLanguages(latestTerm: TermLanguages | undefined): TermLanguages {
  const language = useSurroundingLanguage();
  return {
    sourceLang: latestTerm?.sourceLang ?? 'ko',
    targetLang: latestTerm?.targetLang ?? (language === 'ko' ? 'en' : language),
  };
}
