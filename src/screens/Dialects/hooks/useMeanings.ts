import { useEffect, useState } from 'react';

import type { LanguageCode } from '../../../constants/languages';
import { FALLBACK_MEANINGS, loadMeanings, type Meanings } from '../../../services/dialects/meanings';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { usePreferencesStore } from '../../../stores/preferencesStore';

export interface Meaning {
  text: string;
  language: LanguageCode;
}

/** Returns a lookup of meanings in the interface language, or in English until they have loaded. */
export function useMeanings(): (meaningId: string) => Meaning {
  const language = usePreferencesStore((state) => state.interfaceLanguage);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [meaningsByLanguage, setMeaningsByLanguage] = useState<Partial<Record<LanguageCode, Meanings>>>({});

  useEffect(() => {
    // The web build fetches the table; a failed load is repeated on reconnection.
    loadMeanings(language).then(
      (meanings) => setMeaningsByLanguage((loaded) => ({ ...loaded, [language]: meanings })),
      () => undefined,
    );
  }, [language, isOnline]);

  return (meaningId) => {
    const text = meaningsByLanguage[language]?.[meaningId];
    return text ? { text, language } : { text: FALLBACK_MEANINGS[meaningId], language: 'en' };
  };
}
