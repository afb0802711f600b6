import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { LevelMeter } from '../../../components/LevelMeter';
import { RecordButton } from '../../../components/RecordButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors, spacing } from '../../../constants/theme';
import { canCaptureBrowserTab } from '../../../services/audio';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import {
  captureLevels,
  pauseListening,
  setAudioSource,
  setVoiceOn,
  startListening,
  useSimultaneousStore,
} from '../../../stores/simultaneousStore';
import { useScreenAwake } from '../hooks/useScreenAwake';

function AudioSourceControl() {
  const { t } = useTranslation();
  const audioSource = useSimultaneousStore((state) => state.audioSource);
  return (
    <SegmentedControl
      accessibilityLabel={t('simultaneous.audioSource')}
      options={[
        { value: 'microphone', label: t('simultaneous.microphone') },
        { value: 'browserTab', label: t('simultaneous.browserTab') },
      ]}
      color={colors.violet}
      value={audioSource}
      onChange={setAudioSource}
    />
  );
}

export function ListeningControls({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const isActive = useSimultaneousStore(({ status }) => status === 'starting' || status === 'listening');
  const hasCaptions = useSimultaneousStore((state) => state.captions.length > 0);
  const hasStarted = useSimultaneousStore((state) => state.elapsedMs > 0);
  const isVoiceOn = useSimultaneousStore((state) => state.isVoiceOn);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  useScreenAwake(isActive);

  const voiceLabel = t(isVoiceOn ? 'simultaneous.voiceOn' : 'simultaneous.voiceOff');
  const startLabel = t(hasStarted ? 'common.resume' : 'simultaneous.start');

  return (
    <>
      {canCaptureBrowserTab && !isActive && <AudioSourceControl />}
      {isActive && hasCaptions && (
        <View style={styles.meter}>
          <LevelMeter subscribe={captureLevels.subscribe} color={colors.violet} height={18} />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={isVoiceOn ? 'volume-high' : 'volume-mute-outline'}
          caption={voiceLabel}
          accessibilityLabel={voiceLabel}
          isSelected={isVoiceOn}
          onPress={() => setVoiceOn(!isVoiceOn)}
          style={styles.sideButton}
        />
        <RecordButton
          mode="tap"
          color={colors.violet}
          recordingIcon="pause"
          isRecording={isActive}
          isDisabled={!isOnline && !isActive}
          accessibilityLabel={isActive ? t('common.pause') : startLabel}
          onStart={() => void startListening()}
          onStop={() => void pauseListening()}
        />
        <IconButton
          icon="stop"
          caption={t('simultaneous.finish')}
          accessibilityLabel={t('simultaneous.finish')}
          isDisabled={!hasStarted && !hasCaptions}
          onPress={onFinish}
          style={styles.sideButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  sideButton: { flex: 1 },
});
