import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { pickFile } from '../../../services/rooms/fileTransfer';
import { startUpload, useUploadStore } from '../../../stores/rooms/roomFilesStore';
import { selectIsWritable, useRoomStore } from '../../../stores/rooms/roomStore';
import { getCurrentUserId } from '../../../stores/userStores';
import { useRoomFiles } from '../hooks/useRoomFiles';
import { FileRow, UploadRow } from './FileRows';

interface FilesSheetProps {
  room: RoomResponse;
  isVisible: boolean;
  onClose: () => void;
  onUpgradeRequired: () => void;
}

function FileList({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const { files, hasMoreFiles, errorCode, retryLoading, loadMoreFiles } = useRoomFiles(
    room.id,
    room.fileCount,
  );
  const uploads = useUploadStore((state) => state.uploads).filter(({ roomId }) => roomId === room.id);
  const { isRunning, runAction } = useAsyncAction();
  const userId = getCurrentUserId();

  function renderFiles() {
    if (errorCode) {
      return <ErrorState message={getErrorCodeMessage(errorCode)} onRetry={retryLoading} />;
    }
    if (!files) {
      return <LoadingState />;
    }
    if (files.length === 0 && uploads.length === 0) {
      return <EmptyState icon="documents" color={colors.blue} title={t('rooms.files.emptyTitle')} />;
    }
    return files.map((file) => (
      <FileRow key={file.id} file={file} canDelete={userId === file.uploaderId || userId === room.hostId} />
    ));
  }

  return (
    <View>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {renderFiles()}
      {hasMoreFiles && (
        <Button
          label={t('common.more')}
          variant="ghost"
          isLoading={isRunning}
          onPress={() => runAction(loadMoreFiles)}
        />
      )}
    </View>
  );
}

export function FilesSheet({ room, isVisible, onClose, onUpgradeRequired }: FilesSheetProps) {
  const { t } = useTranslation();
  const isWritable = useRoomStore(selectIsWritable);
  const { runAction } = useAsyncAction();

  async function shareFile() {
    const file = await pickFile();
    if (file) {
      await startUpload(room.id, file);
    }
  }

  const footer = isWritable && (
    <>
      <Button
        label={t('rooms.files.share')}
        icon="attach"
        onPress={room.hostPlan === 'plus' ? () => runAction(shareFile) : onUpgradeRequired}
      />
      <AppText variant="caption" align="center">
        {t('rooms.files.limit')}
      </AppText>
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={t('rooms.files.title')} onClose={onClose} footer={footer}>
      <FileList room={room} />
    </Sheet>
  );
}
