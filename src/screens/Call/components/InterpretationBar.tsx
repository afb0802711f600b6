import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { colors } from '../../../constants/theme';
import { stopMicrophone, useRoomMicrophoneStore } from '../../../stores/rooms/roomMicrophoneStore';
import { selectIsHost, useRoomStore } from '../../../stores/rooms/roomStore';
import { MessageComposer } from '../../Room/components/MessageComposer';
import { MicrophoneNotices } from '../../Room/components/MicrophoneNotices';
import { TalkButton } from '../../Room/components/TalkButton';
import { styles } from '../styles/CallScreen.styles';

/** Only what is said with the button held, or typed, is translated. */
export function InterpretationBar({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const isHost = useRoomStore(selectIsHost);
  const isRecording = useRoomMicrophoneStore((state) => state.mode !== null);
  const [isTyping, setIsTyping] = useState(false);

  function startTyping(): void {
    void stopMicrophone();
    setIsTyping(true);
  }

  if (room.type === 'lecture' && !isHost) return <MessageComposer />;
  if (isTyping) return <MessageComposer onSpeakInstead={() => setIsTyping(false)} />;
  return (
    <>
      <MicrophoneNotices />
      <View style={styles.talkRow}>
        <TalkButton isLecture={false} size={68} />
        <AppText variant="label" color={colors.textSecondary} style={styles.talkHint}>
          {t(isRecording ? 'rooms.talk.listening' : 'calls.holdToTranslate')}
        </AppText>
        <IconButton
          icon="chatbox-ellipses-outline"
          accessibilityLabel={t('rooms.talk.type')}
          onPress={startTyping}
        />
      </View>
    </>
  );
}
