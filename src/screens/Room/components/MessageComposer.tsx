import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Composer } from '../../../components/Composer';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { useRoomPreferencesStore } from '../../../stores/rooms/roomPreferencesStore';
import { sendText } from '../../../stores/rooms/roomSession';
import { setSpeechEnabled } from '../../../stores/rooms/roomSpeechStore';
import { selectOwnLanguage, setDraft, useRoomStore } from '../../../stores/rooms/roomStore';

/** About a minute of speech. With 20 translations it stays well inside one socket frame. */
const MAX_MESSAGE_LENGTH = 1_000;

export function SpeechToggle() {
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
export function MessageComposer({ onSpeakInstead }: { onSpeakInstead?: () => void }) {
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

const styles = StyleSheet.create({
  composer: { marginBottom: spacing.sm },
});
