import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SongResponse } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { LevelMeter } from '../../components/LevelMeter';
import { RequestState } from '../../components/RequestState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, gradients } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { shareSong } from '../../services/companion/shareSong';
import { showToast } from '../../services/feedback/toasts';
import { refreshSongs, removeSong, retryFailedSong, useSongsStore } from '../../stores/songsStore';
import { SongCover } from './components/SongCover';
import { SongPlayer } from './components/SongPlayer';
import { styles } from './styles/SongScreen.styles';

export function SongScreen({ navigation, route }: RootScreenProps<'Song'>) {
  const { t } = useTranslation();
  const { songs, loadErrorCode } = useSongsStore();
  const song = songs?.find(({ id }) => id === route.params.songId);
  // Keys the player, so that each refresh restarts it with a fresh audio URL.
  const [refreshCount, setRefreshCount] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function reloadSong() {
    void refreshSongs().then(() => setRefreshCount((count) => count + 1));
  }

  useEffect(reloadSong, []);

  async function runAction(action: () => Promise<void>) {
    setIsBusy(true);
    await action().catch((error) => showToast({ message: getErrorMessage(error), tone: 'error' }));
    setIsBusy(false);
  }

  async function deleteSong() {
    setIsConfirmingDeletion(false);
    await removeSong(route.params.songId);
    navigation.goBack();
  }

  function renderStatus({ id, state, audioUrl }: SongResponse) {
    if (audioUrl) return <SongPlayer key={refreshCount} audioUrl={audioUrl} onReload={reloadSong} />;
    const isPending = state === 'pending';
    return (
      <View aria-live="polite" style={styles.status}>
        {isPending && <LevelMeter color={colors.violet} />}
        <AppText variant="bodyStrong" align="center" color={isPending ? colors.violet : colors.danger}>
          {t(isPending ? 'songs.pending' : 'songs.failed')}
        </AppText>
        <AppText variant="secondary" align="center">
          {t(isPending ? 'songs.pendingMessage' : 'songs.failedMessage')}
        </AppText>
        {!isPending && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="secondary"
            size="small"
            isLoading={isBusy}
            onPress={() => runAction(() => retryFailedSong(id))}
          />
        )}
      </View>
    );
  }

  if (!song) {
    const isMissing = refreshCount > 0 && songs !== null && !isBusy;
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <RequestState errorCode={loadErrorCode ?? (isMissing ? 'not_found' : null)} onRetry={reloadSong} />
      </Screen>
    );
  }

  const actions = (
    <>
      {song.state === 'ready' && (
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('common.share')}
          isDisabled={isBusy}
          onPress={() => runAction(() => shareSong(song.id))}
        />
      )}
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('common.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} actions={actions} />}
      gradient={gradients.listening}
      isScrollable
    >
      <SongCover songStyle={song.style} size={220} />
      <View style={styles.titles}>
        <AppText variant="title" language={song.language} align="center" accessibilityRole="header">
          {song.title}
        </AppText>
        <AppText variant="secondary" align="center">
          {t(`songs.styles.${song.style}`)}
        </AppText>
      </View>
      {renderStatus(song)}
      <Card style={styles.lyrics}>
        <AppText variant="overline">{t('songs.lyrics')}</AppText>
        <AppText language={song.language} selectable>
          {song.lyrics}
        </AppText>
      </Card>
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        title={t('songs.deleteTitle')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runAction(deleteSong)}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
