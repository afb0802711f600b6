import { useTranslation } from 'react-i18next';

import { RecordButton } from '../../../components/RecordButton';
import { colors } from '../../../constants/theme';
import {
  startMicrophone,
  stopMicrophone,
  useRoomMicrophoneStore,
} from '../../../stores/rooms/roomMicrophoneStore';

export function TalkButton({ isLecture, size }: { isLecture: boolean; size?: number }) {
  const { t } = useTranslation();
  const mode = useRoomMicrophoneStore((state) => state.mode);
  const commonProps = { isRecording: mode !== null, onStop: stopMicrophone, size };

  if (isLecture) {
    return (
      <RecordButton
        {...commonProps}
        mode="tap"
        color={colors.violet}
        recordingIcon="pause"
        accessibilityLabel={t(mode ? 'common.pause' : 'rooms.lecture.start')}
        onStart={() => startMicrophone('lecture')}
      />
    );
  }
  const activeLabel = t(mode === 'openMic' ? 'rooms.talk.closeMic' : 'common.send');
  return (
    <RecordButton
      {...commonProps}
      accessibilityLabel={mode ? activeLabel : t('rooms.talk.hold')}
      onStart={() => startMicrophone('pushToTalk')}
    />
  );
}
