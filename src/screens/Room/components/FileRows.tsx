import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SharedFileResponse } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, spacing } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { formatFileSize, formatNumber } from '../../../i18n/formatting';
import {
  deleteFile,
  downloadFile,
  removeUpload,
  retryUpload,
  type Upload,
} from '../../../stores/rooms/roomFilesStore';

export function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const { file, progress, errorCode } = upload;
  const percentage = formatNumber(progress, language, { style: 'percent' });
  const canRetry = errorCode !== null && errorCode !== 'file_too_large';
  return (
    <View>
      <ListRow
        variant="plain"
        icon={errorCode ? 'alert-circle' : 'cloud-upload'}
        iconColor={errorCode ? colors.danger : undefined}
        title={file.name}
        subtitle={
          errorCode
            ? getErrorCodeMessage(errorCode)
            : `${formatFileSize(file.sizeBytes, language)} · ${percentage}`
        }
        control={
          <View style={styles.controls}>
            {canRetry && (
              <IconButton
                icon="refresh"
                accessibilityLabel={t('common.retry')}
                onPress={() => retryUpload(upload)}
              />
            )}
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('common.cancel')}
              onPress={() => removeUpload(upload)}
            />
          </View>
        }
      />
      {!errorCode && <ProgressBar progress={progress} accessibilityLabel={file.name} />}
    </View>
  );
}

export function FileRow({ file, canDelete }: { file: SharedFileResponse; canDelete: boolean }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const [progress, setProgress] = useState(0);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const download = useAsyncAction();
  const deletion = useAsyncAction();
  const deleteLabel = t('rooms.files.delete', { name: file.name });

  function startDownload() {
    if (!download.isRunning) {
      setProgress(0);
      void download.runAction(() => downloadFile(file, setProgress));
    }
  }

  async function confirmDeletion() {
    await deletion.runAction(() => deleteFile(file));
    setIsConfirmingDeletion(false);
  }

  return (
    <View>
      <ListRow
        variant="plain"
        icon="document-text"
        iconColor={colors.blue}
        title={file.name}
        subtitle={`${formatFileSize(file.sizeBytes, language)} · ${file.uploaderName}`}
        accessibilityLabel={t('rooms.files.download', { name: file.name })}
        trailing={<Icon name="download-outline" color={colors.primaryBright} />}
        onPress={startDownload}
        control={
          canDelete && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              accessibilityLabel={deleteLabel}
              onPress={() => setIsConfirmingDeletion(true)}
              style={styles.delete}
            />
          )
        }
      />
      {download.isRunning && <ProgressBar progress={progress} accessibilityLabel={file.name} />}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        isLoading={deletion.isRunning}
        icon="trash"
        title={deleteLabel}
        message={t('rooms.files.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  delete: { marginStart: spacing.sm },
});
