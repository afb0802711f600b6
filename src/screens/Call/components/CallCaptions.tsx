import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { RoomUtterance } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/theme';
import { getTextInLanguage } from '../../../services/rooms/listeners';
import { selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import { PendingUtteranceRow } from '../../Room/components/PendingUtteranceRow';
import { styles } from '../styles/CallScreen.styles';

const CAPTION_COUNT = 2;

function Caption({ utterance }: { utterance: RoomUtterance }) {
  const { t } = useTranslation();
  const language = useRoomStore(selectOwnLanguage);
  const translation = getTextInLanguage(utterance, language);
  return (
    <View>
      <AppText variant="captionStrong" color={colors.primaryBright}>
        {utterance.speakerName ?? t('rooms.feed.unknownSpeaker')}
      </AppText>
      <AppText variant="heading" language={translation ? language : utterance.sourceLang}>
        {translation ?? utterance.text}
      </AppText>
    </View>
  );
}

/** The last lines spoken since the call screen opened, and the user's lines that are not sent yet. */
export function CallCaptions() {
  const { t } = useTranslation();
  const utterances = useRoomStore((state) => state.utterances);
  const pendingUtterances = useRoomStore((state) => state.pendingUtterances);
  const [firstIndex] = useState(utterances.length);
  const scrollRef = useRef<ScrollView>(null);
  const captions = utterances.slice(Math.max(firstIndex, utterances.length - CAPTION_COUNT));

  if (captions.length + pendingUtterances.length === 0) return null;
  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      accessibilityLabel={t('calls.captions')}
      tabIndex={0}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      contentContainerStyle={styles.captionContent}
      style={styles.captions}
    >
      {captions.map((utterance) => (
        <Caption key={utterance.id} utterance={utterance} />
      ))}
      {pendingUtterances.map((utterance) => (
        <PendingUtteranceRow key={utterance.id} utterance={utterance} />
      ))}
    </ScrollView>
  );
}
