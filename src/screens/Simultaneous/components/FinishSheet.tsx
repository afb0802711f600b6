import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { showToast } from '../../../services/feedback/toasts';
import {
  discardSession,
  retryFailedCaptions,
  saveAsNote,
  useSimultaneousStore,
} from '../../../stores/simultaneousStore';

interface FinishSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSaved: (conversationId: string) => void;
}

export function FinishSheet({ isVisible, onClose, onSaved }: FinishSheetProps) {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUntranscribedAudio = useSimultaneousStore(({ captions }) =>
    captions.some(({ state }) => state === 'transcriptionFailed'),
  );

  async function saveCaptions() {
    setIsSaving(true);
    try {
      const conversationId = await saveAsNote();
      onClose();
      if (conversationId === null) showToast({ message: t('simultaneous.nothingToSave') });
      else onSaved(conversationId);
    } catch {
      // The app shows the failed write. The sheet stays open, and the draft is unchanged.
    } finally {
      setIsSaving(false);
    }
  }

  function requestDiscard() {
    onClose();
    setIsConfirmingDiscard(true);
  }

  function discardCaptions() {
    setIsConfirmingDiscard(false);
    discardSession().catch(() => undefined);
  }

  const buttons = (
    <>
      <Button
        icon="bookmark"
        color={colors.violet}
        label={t('simultaneous.saveAsNote')}
        isLoading={isSaving}
        onPress={() => void saveCaptions()}
      />
      <Button
        variant="ghost"
        color={colors.danger}
        label={t('common.discard')}
        isDisabled={isSaving}
        onPress={requestDiscard}
      />
    </>
  );

  return (
    <>
      <Sheet isVisible={isVisible} title={t('simultaneous.finishTitle')} onClose={onClose} footer={buttons}>
        <AppText color={colors.textSecondary}>{t('simultaneous.finishMessage')}</AppText>
        {hasUntranscribedAudio && (
          <Banner
            tone="warning"
            message={t('simultaneous.finishIncomplete')}
            action={{ label: t('common.retry'), onPress: () => void retryFailedCaptions() }}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('simultaneous.discardTitle')}
        confirmLabel={t('common.discard')}
        onConfirm={discardCaptions}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
