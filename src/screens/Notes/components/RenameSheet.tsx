import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { RECORD_LIMITS, type Conversation } from '../../../services/sync/records';
import { renameConversation } from '../../../stores/notesStore';
import { ignoreShownFailure } from '../../../stores/syncStore';

interface RenameSheetProps {
  conversation: Conversation;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameSheet({ conversation, isVisible, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const title = draft ?? conversation.title;
  const isEmpty = title.trim() === '';

  function closeSheet() {
    setDraft(null);
    setHasSubmitted(false);
    onClose();
  }

  function saveTitle() {
    setHasSubmitted(true);
    if (!isEmpty) {
      renameConversation(conversation, title).then(closeSheet, ignoreShownFailure);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('common.rename')}
      hasUnsavedChanges={title !== conversation.title}
      footer={<Button label={t('common.save')} onPress={saveTitle} />}
    >
      <TextField
        label={t('notes.titleLabel')}
        value={title}
        onChangeText={setDraft}
        onSubmitEditing={saveTitle}
        error={hasSubmitted && isEmpty ? t('notes.titleRequired') : null}
        maxLength={RECORD_LIMITS.titleLength}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
