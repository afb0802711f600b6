import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { SyncIndicator } from '../../../components/SyncIndicator';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { showToast } from '../../../services/feedback/toasts';
import { formatNoteText, getNoteTitle } from '../../../services/notes/noteText';
import { sharing } from '../../../services/sharing/sharing';
import type { Conversation, Utterance } from '../../../services/sync/records';
import { deleteConversation } from '../../../stores/notesStore';
import { ignoreShownFailure } from '../../../stores/syncStore';
import { RenameSheet } from './RenameSheet';

interface NoteActionsProps {
  conversation: Conversation;
  utterances: readonly Utterance[];
  onDeleted: () => void;
}

export function NoteActions({ conversation, utterances, onDeleted }: NoteActionsProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const title = getNoteTitle(conversation, t);
  const closeOverlay = () => setOverlay(null);

  async function shareNote() {
    try {
      const outcome = await sharing.shareText(title, formatNoteText(conversation, utterances, language, t));
      if (outcome === 'copied') {
        showToast({ message: t('common.copied'), tone: 'success' });
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  function deleteNote() {
    closeOverlay();
    onDeleted();
    deleteConversation(conversation).catch(ignoreShownFailure);
  }

  return (
    <>
      <SyncIndicator />
      <IconButton icon="share-outline" accessibilityLabel={t('common.share')} onPress={shareNote} />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.more')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        title={title}
        actions={[
          { label: t('common.rename'), icon: 'pencil', onPress: () => setOverlay('rename') },
          {
            label: t('common.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <RenameSheet conversation={conversation} isVisible={overlay === 'rename'} onClose={closeOverlay} />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        icon="trash"
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteNote}
        onCancel={closeOverlay}
      />
    </>
  );
}
