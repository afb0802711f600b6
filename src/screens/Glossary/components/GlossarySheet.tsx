import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LoadingState } from '../../../components/LoadingState';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../services/feedback/toasts';
import type { TermDraft, TermLanguages } from '../../../services/glossaries/termDraft';
import { addTerms, createGlossary, useGlossaries } from '../../../stores/glossaryStore';
import { useRecords } from '../../../stores/syncStore';
import { useDefaultTermLanguages } from '../hooks/useDefaultTermLanguages';
import { GlossaryRow } from './GlossaryRow';
import { StarterList } from './StarterList';
import { TermSheet } from './TermSheet';

interface GlossarySheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The session's languages, preselected for a new term. */
  languages?: TermLanguages;
}

/** Turns glossaries on and off and adds a term, without leaving an interpretation session. */
export function GlossarySheet({ isVisible, onClose, languages }: GlossarySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('glossary.title')} onClose={onClose}>
      <SessionGlossaries languages={languages} />
    </Sheet>
  );
}

function SessionGlossaries({ languages }: Pick<GlossarySheetProps, 'languages'>) {
  const { t } = useTranslation();
  const glossaries = useGlossaries();
  const [isAddingTerm, setIsAddingTerm] = useState(false);
  const destination = glossaries?.findLast(({ active }) => active);
  const destinationTerms = useRecords('terms', destination?.id);
  const defaultLanguages = useDefaultTermLanguages(languages);
  if (!glossaries) return <LoadingState />;

  async function saveTerm(draft: TermDraft): Promise<boolean> {
    const name = destination?.name ?? t('glossary.defaultName');
    const isSaved = destination
      ? await addTerms(destination.id, [draft])
      : (await createGlossary(name, [draft])) !== null;
    if (isSaved) showToast({ tone: 'success', message: t('glossary.addedTo', { name }) });
    return isSaved;
  }

  return (
    <>
      <AppText variant="secondary">{t('glossary.explanation')}</AppText>
      {glossaries.map((glossary) => (
        <GlossaryRow key={glossary.id} glossary={glossary} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('glossary.addTerm')}
        onPress={() => setIsAddingTerm(true)}
      />
      {glossaries.length === 0 && <StarterList glossaries={glossaries} />}
      <TermSheet
        isVisible={isAddingTerm}
        title={t('glossary.addTerm')}
        initialDraft={{ ...defaultLanguages, sourceText: '', targetText: '', note: null }}
        otherTerms={destinationTerms ?? []}
        onSubmit={saveTerm}
        onClose={() => setIsAddingTerm(false)}
      />
    </>
  );
}
