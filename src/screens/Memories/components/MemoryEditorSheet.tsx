import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { colors } from '../../../constants/theme';
import { haptics } from '../../../services/feedback/haptics';
import { showToast } from '../../../services/feedback/toasts';
import { createMemoryForm, parseMemoryForm, type MemoryForm } from '../../../services/reminders/memoryForm';
import { RECORD_LIMITS, type Memory } from '../../../services/sync/records';
import { addMemory, deleteMemory, editMemory, restoreMemory } from '../../../stores/memoriesStore';
import { ignoreShownFailure } from '../../../stores/syncStore';
import { DateFields } from './DateFields';

interface MemoryEditorSheetProps {
  isVisible: boolean;
  /** Absent for a new memory. */
  memory?: Memory;
  onClose: () => void;
}

export function MemoryEditorSheet({ isVisible, memory, onClose }: MemoryEditorSheetProps) {
  const { t } = useTranslation();
  const [initialForm] = useState(() => createMemoryForm(memory));
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const isDate = form.kind === 'date';

  function updateForm(fields: Partial<MemoryForm>) {
    setForm((current) => ({ ...current, ...fields }));
  }

  function saveMemory() {
    const content = parseMemoryForm(form);
    setHasSubmitted(true);
    if (!content) {
      haptics.warn();
      return;
    }
    setIsSaving(true);
    (memory ? editMemory(memory, content) : addMemory(content)).then(onClose, () => setIsSaving(false));
  }

  async function deleteWithUndo(deletedMemory: Memory) {
    await deleteMemory(deletedMemory);
    onClose();
    showToast({
      message: t('memories.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => restoreMemory(deletedMemory).catch(ignoreShownFailure),
      },
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(memory ? 'memories.edit' : 'memories.add')}
      hasUnsavedChanges={isVisible && JSON.stringify(form) !== JSON.stringify(initialForm)}
      footer={
        <>
          <Button label={t('common.save')} isLoading={isSaving} onPress={saveMemory} />
          {memory && (
            <Button
              label={t('common.delete')}
              variant="ghost"
              size="small"
              color={colors.danger}
              onPress={() => deleteWithUndo(memory).catch(ignoreShownFailure)}
            />
          )}
        </>
      }
    >
      <SegmentedControl<Memory['kind']>
        accessibilityLabel={t('memories.editor.kind')}
        options={[
          { value: 'date', label: t('memories.editor.date') },
          { value: 'fact', label: t('memories.editor.fact') },
        ]}
        value={form.kind}
        onChange={(kind) => updateForm({ kind })}
      />
      <TextField
        label={t(isDate ? 'memories.editor.dateText' : 'memories.editor.factText')}
        placeholder={t(isDate ? 'memories.editor.datePlaceholder' : 'memories.editor.factPlaceholder')}
        value={form.text}
        onChangeText={(text) => updateForm({ text })}
        error={hasSubmitted && form.text.trim() === '' ? t('memories.errors.text') : null}
        maxLength={RECORD_LIMITS.memoryTextLength}
        multiline={!isDate}
      />
      {isDate && <DateFields form={form} showsErrors={hasSubmitted} onChange={updateForm} />}
    </Sheet>
  );
}
