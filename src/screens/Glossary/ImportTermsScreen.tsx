import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../services/feedback/toasts';
import { previewImport } from '../../services/glossaries/import/previewImport';
import type { TermDraft } from '../../services/glossaries/termDraft';
import { addTerms } from '../../stores/glossaryStore';
import { GlossaryLoader, type LoadedGlossary } from './components/GlossaryLoader';
import { ImportPreviewList } from './components/ImportPreviewList';
import { ImportSourceForm } from './components/ImportSourceForm';
import { useDefaultTermLanguages } from './hooks/useDefaultTermLanguages';
import { useImportSource } from './hooks/useImportSource';

export function ImportTermsScreen({ route }: RootScreenProps<'ImportTerms'>) {
  return (
    <GlossaryLoader glossaryId={route.params.glossaryId}>
      {(loaded) => <TermImporter {...loaded} />}
    </GlossaryLoader>
  );
}

function TermImporter({ glossary, terms }: LoadedGlossary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { source, error, isReading, readFile, readText, clearSource } = useImportSource();
  const [languages, setLanguages] = useState(useDefaultTermLanguages(terms.at(0)));
  const [pastedText, setPastedText] = useState('');
  // Held during the save, or the preview would reject the terms being stored as duplicates.
  const [termsBeforeSave, setTermsBeforeSave] = useState<readonly TermDraft[] | null>(null);
  const existingTerms = termsBeforeSave ?? terms;

  const preview = useMemo(
    () =>
      source && previewImport(source.rows, { languages, languageNames: source.languageNames, existingTerms }),
    [source, languages, existingTerms],
  );

  async function saveTerms(drafts: readonly TermDraft[]) {
    setTermsBeforeSave(terms);
    if (await addTerms(glossary.id, drafts)) {
      showToast({ tone: 'success', message: t('glossary.import.done', { count: drafts.length }) });
      navigation.goBack();
    } else {
      setTermsBeforeSave(null);
    }
  }

  if (!preview) {
    return (
      <Screen
        isScrollable
        header={
          <ScreenHeader
            title={t('glossary.import.title')}
            subtitle={glossary.name}
            onBack={navigation.goBack}
          />
        }
        footer={
          <Button
            label={t('glossary.import.preview')}
            isDisabled={pastedText.trim() === ''}
            onPress={() => readText(pastedText)}
          />
        }
      >
        <ImportSourceForm
          pastedText={pastedText}
          error={error}
          isReading={isReading}
          onChangePastedText={setPastedText}
          onChooseFile={readFile}
        />
      </Screen>
    );
  }

  return (
    <Screen
      hasGutter={false}
      header={
        <ScreenHeader
          title={t('glossary.import.preview')}
          subtitle={source?.fileName ?? glossary.name}
          onBack={clearSource}
        />
      }
      footer={
        <Button
          label={t('glossary.import.confirm', { count: preview.terms.length })}
          isDisabled={preview.terms.length === 0}
          isLoading={termsBeforeSave !== null}
          onPress={() => saveTerms(preview.terms)}
        />
      }
    >
      <ImportPreviewList preview={preview} languages={languages} onChangeLanguages={setLanguages} />
    </Screen>
  );
}
