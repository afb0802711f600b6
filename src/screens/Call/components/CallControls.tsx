import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useCallStore } from '../../../stores/callStore';
import type { CallActions } from '../hooks/useCall';
import { styles } from '../styles/CallScreen.styles';

const BUTTON_SIZE = 52;

interface CallControlsProps {
  actions: CallActions;
  onRequestVideo: () => void;
  onLeave: () => void;
}

export function CallControls({ actions, onRequestVideo, onLeave }: CallControlsProps) {
  const { t } = useTranslation();
  const isMuted = useCallStore((state) => state.isMuted);
  const isSpeakerOn = useCallStore((state) => state.isSpeakerOn);
  const isCameraOn = useCallStore((state) => state.cameraTrack !== null);
  const cameraFacing = useCallStore((state) => state.cameraFacing);

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isMuted ? 'mic-off' : 'mic'}
        size={BUTTON_SIZE}
        accessibilityLabel={t('calls.mute')}
        isSelected={isMuted}
        onPress={() => actions.setMuted(!isMuted)}
      />
      {isSpeakerOn !== null && (
        <IconButton
          icon="volume-high"
          size={BUTTON_SIZE}
          accessibilityLabel={t('calls.speaker')}
          isSelected={isSpeakerOn}
          onPress={() => actions.setSpeakerOn(!isSpeakerOn)}
        />
      )}
      <IconButton
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        size={BUTTON_SIZE}
        accessibilityLabel={t('calls.camera')}
        isSelected={isCameraOn}
        onPress={isCameraOn ? actions.stopCamera : onRequestVideo}
      />
      {isCameraOn && (
        <IconButton
          icon="camera-reverse"
          size={BUTTON_SIZE}
          accessibilityLabel={t('calls.flipCamera')}
          onPress={() => actions.startCamera(cameraFacing === 'user' ? 'environment' : 'user')}
        />
      )}
      <IconButton
        icon="close"
        size={BUTTON_SIZE}
        variant="danger"
        accessibilityLabel={t('calls.leave')}
        onPress={onLeave}
      />
    </View>
  );
}
