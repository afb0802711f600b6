import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApiUrl } from '../../../api/apiClient';
import { Banner } from '../../../components/Banner';
import { DirectionView } from '../../../components/DirectionView';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { SEEK_STEP_SECONDS, SeekBar } from './SeekBar';

const END_TOLERANCE_SECONDS = 0.1;

interface SongPlayerProps {
  audioUrl: string;
  onReload: () => void;
}

export function SongPlayer({ audioUrl, onReload }: SongPlayerProps) {
  const { t } = useTranslation();
  // A renewed signature must not restart the song, so the first URL is kept.
  const [uri] = useState(() => getApiUrl(audioUrl));
  // Without `keepAudioSessionActive`, iOS deactivates the session that speech capture shares.
  const player = useAudioPlayer(uri, { updateInterval: 250, keepAudioSessionActive: true });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const durationSeconds = Number.isFinite(duration) ? duration : 0;

  function seekTo(seconds: number) {
    void player.seekTo(Math.min(durationSeconds, Math.max(0, seconds)));
  }

  async function togglePlayback() {
    if (playing) return player.pause();
    if (durationSeconds > 0 && durationSeconds - currentTime < END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  if (error) {
    return (
      <Banner
        tone="error"
        message={t('errors.unknown')}
        action={{ label: t('common.retry'), onPress: onReload }}
      />
    );
  }

  // Playback controls run left to right in every language.
  return (
    <DirectionView language="en" style={styles.player}>
      <SeekBar positionSeconds={currentTime} durationSeconds={durationSeconds} onSeek={seekTo} />
      <View style={styles.buttons}>
        <IconButton
          icon="play-back"
          accessibilityLabel={t('songs.seekBack')}
          onPress={() => seekTo(currentTime - SEEK_STEP_SECONDS)}
        />
        <IconButton
          icon={playing ? 'pause' : 'play'}
          variant="primary"
          size={68}
          accessibilityLabel={t(playing ? 'common.pause' : 'common.play')}
          onPress={togglePlayback}
        />
        <IconButton
          icon="play-forward"
          accessibilityLabel={t('songs.seekForward')}
          onPress={() => seekTo(currentTime + SEEK_STEP_SECONDS)}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
