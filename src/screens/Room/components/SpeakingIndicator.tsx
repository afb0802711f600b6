import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { LevelMeter } from '../../../components/LevelMeter';
import { spacing } from '../../../constants/theme';
import {
  subscribeToMicrophoneLevel,
  useRoomMicrophoneStore,
} from '../../../stores/rooms/roomMicrophoneStore';
import { useRoomStore } from '../../../stores/rooms/roomStore';
import { getCurrentUserId } from '../../../stores/userStores';

const METER_HEIGHT = 20;

/** Shows who else is speaking, or else the user's own microphone. It keeps its height while idle. */
export function SpeakingIndicator({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const speakingUserIds = useRoomStore((state) => state.speakingUserIds);
  const { mode, isStarting, partialSentence } = useRoomMicrophoneStore();
  const speakers = room.participants.filter(
    ({ userId }) => userId !== getCurrentUserId() && speakingUserIds.includes(userId),
  );

  function getLabel(): string | null {
    if (speakers.length > 1) return t('rooms.feed.severalSpeaking');
    if (speakers.length === 1) return t('rooms.feed.speaking', { name: speakers[0].displayName });
    if (mode === null) return null;
    if (isStarting) return t('rooms.talk.starting');
    return mode === 'lecture' ? partialSentence || t('rooms.lecture.live') : t('rooms.talk.listening');
  }

  const label = getLabel();
  return (
    <View style={styles.indicator}>
      {!!label && (
        <>
          <LevelMeter
            key={speakers.length > 0 ? 'remote' : 'own'}
            subscribe={speakers.length > 0 ? undefined : subscribeToMicrophoneLevel}
            barCount={5}
            height={METER_HEIGHT}
          />
          <AppText variant="secondary" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
