import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { LevelMeter } from '../../../components/LevelMeter';
import { RecordButton } from '../../../components/RecordButton';
import { type LanguageCode, LANGUAGES } from '../../../constants/languages';
import { colors, sizes } from '../../../constants/theme';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import type { Side } from '../../../services/interpreter/turn';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import {
  finishTurn,
  microphoneLevels,
  pauseCapture,
  resumeListening,
  startRecording,
  stopRecording,
  useInterpreterStore,
} from '../../../stores/interpreterStore';
import { useIsCompact } from '../hooks/useIsCompact';
import { SIDE_COLORS } from '../sideColors';
import { styles } from '../styles/FaceToFaceScreen.styles';
import { SideLanguagePicker } from './SideLanguagePicker';

const COMPACT_RECORD_BUTTON_SIZE = 64;

interface ModeControlsProps {
  side: Side;
  onType: () => void;
}

function TypeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  return (
    <IconButton
      icon="keypad"
      accessibilityLabel={t('interpreter.controls.type')}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}

function TapControls({ side, onType }: ModeControlsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isRecording = useInterpreterStore(
    ({ capture }) => capture.status === 'recording' && capture.speaker === side,
  );
  return (
    <>
      <RecordButton
        isRecording={isRecording}
        isDisabled={!isOnline && !isRecording}
        accessibilityLabel={t(isRecording ? 'interpreter.controls.finish' : 'interpreter.controls.speak')}
        color={SIDE_COLORS[side]}
        size={isCompact ? COMPACT_RECORD_BUTTON_SIZE : sizes.recordButton}
        onStart={() => startRecording(side)}
        onStop={() => stopRecording(side)}
      />
      <View style={styles.controlsEnd}>
        {isRecording ? (
          <LevelMeter subscribe={microphoneLevels.subscribe} color={SIDE_COLORS[side]} />
        ) : (
          <TypeButton onPress={onType} />
        )}
      </View>
    </>
  );
}

function HandsFreeButton() {
  const { t } = useTranslation();
  const status = useInterpreterStore((state) => state.capture.status);
  switch (status) {
    case 'hearing':
      return (
        <IconButton
          icon="checkmark"
          variant="primary"
          accessibilityLabel={t('interpreter.controls.finish')}
          onPress={finishTurn}
        />
      );
    case 'off':
    case 'paused':
    case 'failed':
      return (
        <IconButton
          icon="play"
          variant="primary"
          accessibilityLabel={t('common.resume')}
          onPress={resumeListening}
        />
      );
    default:
      return (
        <IconButton
          icon="pause"
          accessibilityLabel={t('common.pause')}
          isDisabled={status !== 'listening'}
          onPress={() => pauseCapture('manual')}
        />
      );
  }
}

function HandsFreeControls({ side, onType }: ModeControlsProps) {
  const isCapturing = useInterpreterStore(
    ({ capture }) => capture.status === 'listening' || capture.status === 'hearing',
  );
  return (
    <>
      <View style={styles.handsFreeMeter}>
        <LevelMeter
          subscribe={microphoneLevels.subscribe}
          color={isCapturing ? SIDE_COLORS[side] : colors.fillStrong}
          height={52}
        />
      </View>
      <View style={styles.controlsEnd}>
        <TypeButton onPress={onType} />
        <HandsFreeButton />
      </View>
    </>
  );
}

export function HalfControls({ language, ...props }: ModeControlsProps & { language: LanguageCode }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isHandsFree = useInterpreterStore((state) => state.isHandsFree);
  const isNarrow = useIsNarrowLayout();
  const pickerTitle = t('interpreter.home.myLanguage');
  const { nativeName } = LANGUAGES[language];

  function openPicker() {
    // An open turn belongs to the current languages, so it is committed first.
    pauseCapture('manual');
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.controlsStart}>
        <Chip
          flag={isNarrow ? undefined : language}
          label={nativeName}
          accessibilityLabel={`${pickerTitle}: ${nativeName}`}
          onPress={openPicker}
          style={styles.languageChip}
        />
      </View>
      {isHandsFree ? <HandsFreeControls {...props} /> : <TapControls {...props} />}
      <SideLanguagePicker
        side={props.side}
        title={pickerTitle}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
