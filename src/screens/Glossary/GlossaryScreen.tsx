import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncIndicator } from '../../components/SyncIndicator';
import { colors } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import type { Term } from '../../services/sync/records';
import { addTerms, deleteTerm, updateTerm } from '../../stores/glossaryStore';
import { GlossaryLoader, type LoadedGlossary } from './components/GlossaryLoader';
import { GlossaryMenu } from './components/GlossaryMenu';
import { TermList } from './components/TermList';
import { TermSheet } from './components/TermSheet';
import { useDefaultTermLanguages } from './hooks/useDefaultTermLanguages';

export function GlossaryScreen({ route }: RootScreenProps<'Glossary'>) {
  return (
    <GlossaryLoader glossaryId={route.params.glossaryId}>
      {(loaded) => <GlossaryEditor {...loaded} />}
    </GlossaryLoader>
  );
}

function GlossaryEditor({ glossary, terms }: LoadedGlossary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultLanguages = useDefaultTermLanguages(terms.at(0));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedTerm, setEditedTerm] = useState<Term | null>(null);
  const otherTerms = useMemo(
    () => (editedTerm ? terms.filter(({ id }) => id !== editedTerm.id) : terms),
    [terms, editedTerm],
  );

  const openSheet = useCallback((term: Term | null) => {
    setEditedTerm(term);
    setIsSheetVisible(true);
  }, []);

  function closeAndDelete(term: Term) {
    setIsSheetVisible(false);
    void deleteTerm(term);
  }

  const header = (
    <ScreenHeader
      title={glossary.name}
      subtitle={t('glossary.termCount', { count: terms.length })}
      onBack={navigation.goBack}
      actions={
        <>
          <SyncIndicator />
          <GlossaryMenu glossary={glossary} terms={terms} />
        </>
      }
    />
  );
  const footer = <Button icon="add" label={t('glossary.addTerm')} onPress={() => openSheet(null)} />;

  return (
    <Screen header={header} footer={footer} hasGutter={false} isScrollable={terms.length === 0}>
      {terms.length > 0 ? (
        <TermList glossary={glossary} terms={terms} onEdit={openSheet} />
      ) : (
        <EmptyState
          icon="text"
          color={colors.amber}
          title={t('glossary.noTermsTitle')}
          message={t('glossary.noTermsMessage')}
          action={{
            label: t('glossary.import.title'),
            icon: 'download-outline',
            onPress: () => navigation.navigate('ImportTerms', { glossaryId: glossary.id }),
          }}
        />
      )}
      <TermSheet
        key={editedTerm?.id}
        isVisible={isSheetVisible}
        title={t(editedTerm ? 'glossary.editTerm' : 'glossary.addTerm')}
        initialDraft={editedTerm ?? { ...defaultLanguages, sourceText: '', targetText: '', note: null }}
        otherTerms={otherTerms}
        onSubmit={(draft) => (editedTerm ? updateTerm(editedTerm, draft) : addTerms(glossary.id, [draft]))}
        onDelete={editedTerm ? () => closeAndDelete(editedTerm) : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
