import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { Composer } from '../../../components/Composer';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { listTargetLanguages } from '../../../services/rooms/listeners';
import { dismissMicrophoneError, stopMicrophone } from '../../../stores/rooms/roomMicrophoneStore';
import { useRoomPreferencesStore } from '../../../stores/rooms/roomPreferencesStore';
import { sendText } from '../../../stores/rooms/roomSession';
import { setSpeechEnabled } from '../../../stores/rooms/roomSpeechStore';
import { selectIsHost, selectOwnLanguage, setDraft, useRoomStore } from '../../../stores/rooms/roomStore';
import { GlossaryButton } from '../../Glossary/components/GlossaryButton';
import type { OpenOverlay } from '../roomOverlay';
import { FilesButton } from './FilesButton';
import { MicrophoneNotices } from './MicrophoneNotices';
import { SpeakingIndicator } from './SpeakingIndicator';
import { TalkButton } from './TalkButton';
import { TalkCaption } from './TalkCaption';

/** About a minute of speech. With 20 translations it stays well inside one socket frame. */
const MAX_MESSAGE_LENGTH = 1_000;

function SpeechToggle() {
  const { t } = useTranslation();
  const isEnabled = useRoomPreferencesStore((state) => state.isSpeechEnabled);
  return (
    <IconButton
      icon={isEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
      variant="plain"
      accessibilityLabel={t(isEnabled ? 'rooms.talk.mute' : 'rooms.talk.readAloud')}
      onPress={() => setSpeechEnabled(!isEnabled)}
    />
  );
}

/** Without `onSpeakInstead` the user is a lecture's listener, who can only type. */
function MessageComposer({ onSpeakInstead }: { onSpeakInstead?: () => void }) {
  const { t } = useTranslation();
  const draft = useRoomStore((state) => state.draft);
  const language = useRoomStore(selectOwnLanguage);

  function sendDraft() {
    sendText(draft);
    setDraft('');
  }

  return (
    <Composer
      value={draft}
      language={language}
      placeholder={t(onSpeakInstead ? 'rooms.talk.message' : 'rooms.lecture.question')}
      maxLength={MAX_MESSAGE_LENGTH}
      autoFocus={!!onSpeakInstead}
      leading={
        onSpeakInstead ? (
          <IconButton icon="mic" accessibilityLabel={t('rooms.talk.speak')} onPress={onSpeakInstead} />
        ) : (
          <SpeechToggle />
        )
      }
      onChangeText={setDraft}
      onSend={sendDraft}
      style={styles.composer}
    />
  );
}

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
            <View style={styles.side} />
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
  composer: { marginBottom: spacing.sm },
});
