import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { TermLanguages } from '../../../services/glossaries/termDraft';
import { GlossarySheet } from './GlossarySheet';

/** A session's toolbar button for `GlossarySheet`. */
export function GlossaryButton({ languages }: { languages?: TermLanguages }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="book-outline"
        accessibilityLabel={t('glossary.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <GlossarySheet
        isVisible={isSheetVisible}
        languages={languages}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
