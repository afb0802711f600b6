import { useTranslation } from 'react-i18next';

import { DIALECT_PHRASES } from '../../../services/dialects/dialectContent';
import type { Dialect } from '../../../services/dialects/dialects';
import { useDialectStore } from '../../../stores/dialectStore';

export function useDialectProgress(dialect: Dialect) {
  const { t } = useTranslation();
  const phrases = DIALECT_PHRASES[dialect];
  const practicedCount = useDialectStore(
    (state) => phrases.filter((phrase) => state.practicedPhraseIds.includes(phrase.id)).length,
  );
  return {
    progress: practicedCount / phrases.length,
    progressLabel: t('dialects.progress', { practiced: practicedCount, total: phrases.length }),
  };
}
