import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useIsPresent } from '../../../components/overlay/useIsPresent';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { colors } from '../../../constants/theme';
import {
  cleanTermDraft,
  findTermErrors,
  getTermKey,
  type TermDraft,
  type TermErrors,
} from '../../../services/glossaries/termDraft';
import { RECORD_LIMITS } from '../../../services/sync/records';
import { TermLanguagesField } from './TermLanguagesField';

interface TermSheetProps {
  isVisible: boolean;
  title: string;
  initialDraft: TermDraft;
  /** The glossary's terms, without the one being edited. */
  otherTerms: readonly TermDraft[];
  /** Resolves to whether the term was stored. */
  onSubmit: (draft: TermDraft) => Promise<boolean>;
  onDelete?: () => void;
  onClose: () => void;
}

/** Mounts the form anew for each opening, which resets its state. */
export function TermSheet(props: TermSheetProps) {
  return useIsPresent(props.isVisible) ? <TermForm {...props} /> : null;
}

function TermForm({ initialDraft, otherTerms, onSubmit, onDelete, ...sheetProps }: TermSheetProps) {
  const { t } = useTranslation();
  const targetInputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<TermErrors>({});
  const [isSaving, setIsSaving] = useState(false);
  const isGlossaryFull = otherTerms.length >= RECORD_LIMITS.termsPerGlossary && !isSaving;
  const hasUnsavedChanges = (['sourceText', 'targetText', 'note'] as const).some(
    (field) => (draft[field] ?? '') !== (initialDraft[field] ?? ''),
  );

  function changeDraft(fields: Partial<TermDraft>) {
    setDraft({ ...draft, ...fields });
    setErrors({});
  }

  function getErrorText(field: keyof TermDraft) {
    return errors[field] && t(`glossary.problems.${errors[field]}`);
  }

  async function submitTerm() {
    const cleanDraft = cleanTermDraft(draft);
    const nextErrors = findTermErrors(cleanDraft, new Set(otherTerms.map(getTermKey)));
    setErrors(nextErrors);
    if (Object.keys(nextErrors).length > 0 || isGlossaryFull || isSaving) return;
    setIsSaving(true);
    if (await onSubmit(cleanDraft)) sheetProps.onClose();
    else setIsSaving(false);
  }

  const footer = (
    <>
      <Button
        label={t('common.save')}
        isDisabled={isGlossaryFull}
        isLoading={isSaving}
        onPress={submitTerm}
      />
      {onDelete && (
        <Button
          variant="ghost"
          color={colors.danger}
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
    </>
  );

  return (
    <Sheet {...sheetProps} hasUnsavedChanges={hasUnsavedChanges} footer={footer}>
      {isGlossaryFull && <Banner tone="warning" message={t('glossary.problems.glossaryFull')} />}
      <TermLanguagesField languages={draft} onChange={changeDraft} />
      <TextField
        autoFocus={initialDraft.sourceText === ''}
        autoCapitalize="none"
        label={t('glossary.sourceText')}
        language={draft.sourceLang}
        maxLength={RECORD_LIMITS.termTextLength}
        returnKeyType="next"
        submitBehavior="submit"
        value={draft.sourceText}
        error={getErrorText('sourceText')}
        onChangeText={(sourceText) => changeDraft({ sourceText })}
        onSubmitEditing={() => targetInputRef.current?.focus()}
      />
      <TextField
        ref={targetInputRef}
        autoCapitalize="none"
        label={t('glossary.targetText')}
        language={draft.targetLang}
        maxLength={RECORD_LIMITS.termTextLength}
        returnKeyType="done"
        value={draft.targetText}
        error={getErrorText('targetText') ?? getErrorText('targetLang')}
        onChangeText={(targetText) => changeDraft({ targetText })}
        onSubmitEditing={submitTerm}
      />
      <TextField
        label={t('glossary.note')}
        maxLength={RECORD_LIMITS.termNoteLength}
        returnKeyType="done"
        value={draft.note ?? ''}
        error={getErrorText('note')}
        onChangeText={(note) => changeDraft({ note })}
        onSubmitEditing={submitTerm}
      />
    </Sheet>
  );
}
