import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useIsPresent } from '../../../components/overlay/useIsPresent';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { cleanText } from '../../../services/glossaries/termDraft';
import { RECORD_LIMITS } from '../../../services/sync/records';

interface GlossaryNameSheetProps {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Resolves to whether the name was stored. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
}

/** Mounts the form anew for each opening, which resets its state. */
export function GlossaryNameSheet(props: GlossaryNameSheetProps) {
  return useIsPresent(props.isVisible) ? <GlossaryNameForm {...props} /> : null;
}

function GlossaryNameForm({
  submitLabel,
  initialName = '',
  onSubmit,
  ...sheetProps
}: GlossaryNameSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [isSaving, setIsSaving] = useState(false);
  const cleanName = cleanText(name);

  async function submitName() {
    if (cleanName === '' || isSaving) return;
    setIsSaving(true);
    if (await onSubmit(cleanName)) sheetProps.onClose();
    else setIsSaving(false);
  }

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={cleanName !== initialName}
      footer={
        <Button label={submitLabel} isDisabled={cleanName === ''} isLoading={isSaving} onPress={submitName} />
      }
    >
      <TextField
        autoFocus
        label={t('glossary.name')}
        maxLength={RECORD_LIMITS.glossaryNameLength}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
