import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { listTargetLanguages } from '../../../services/rooms/listeners';
import { dismissMicrophoneError, stopMicrophone } from '../../../stores/rooms/roomMicrophoneStore';
import { selectIsHost, selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import { GlossaryButton } from '../../Glossary/components/GlossaryButton';
import type { OpenOverlay } from '../roomOverlay';
import { CallButtons } from './CallButtons';
import { FilesButton } from './FilesButton';
import { MessageComposer, SpeechToggle } from './MessageComposer';
import { MicrophoneNotices } from './MicrophoneNotices';
import { SpeakingIndicator } from './SpeakingIndicator';
import { TalkButton } from './TalkButton';
import { TalkCaption } from './TalkCaption';

export function RoomControls({ room, openOverlay }: { room: RoomResponse; openOverlay: OpenOverlay }) {
  const { t } = useTranslation();
  const isHost = useRoomStore(selectIsHost);
  const [isTyping, setIsTyping] = useState(false);
  const isLecture = room.type === 'lecture';
  const sourceLang = useRoomStore(selectOwnLanguage);
  const [targetLang] = listTargetLanguages(room, sourceLang);
  const tools = (
    <>
      <FilesButton room={room} openOverlay={openOverlay} />
      <GlossaryButton languages={targetLang && { sourceLang, targetLang }} />
    </>
  );

  function startTyping() {
    void stopMicrophone();
    dismissMicrophoneError();
    setIsTyping(true);
  }

  if (isLecture && !isHost) {
    return (
      <View style={styles.controls}>
        <View style={styles.row}>
          <View style={styles.indicator}>
            <SpeakingIndicator room={room} />
          </View>
          {tools}
        </View>
        <MessageComposer />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <SpeakingIndicator room={room} />
      {isTyping ? (
        <MessageComposer onSpeakInstead={() => setIsTyping(false)} />
      ) : (
        <>
          <MicrophoneNotices />
          <View style={styles.row}>
            <View style={styles.side}>
              <CallButtons room={room} />
            </View>
            <TalkButton isLecture={isLecture} />
            <View style={styles.side}>{tools}</View>
          </View>
          <View style={[styles.row, styles.captionRow]}>
            <IconButton
              icon="chatbox-ellipses-outline"
              variant="plain"
              accessibilityLabel={t('rooms.talk.type')}
              onPress={startTyping}
            />
            <TalkCaption isLecture={isLecture} />
            <SpeechToggle />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  captionRow: { marginTop: -spacing.xs },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  indicator: { flex: 1 },
});
