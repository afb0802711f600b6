import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ParticipantResponse, RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, opacities, radii, sizes, spacing } from '../../../constants/theme';
import { useRoomStore } from '../../../stores/rooms/roomStore';
import { getCurrentUserId } from '../../../stores/userStores';
import type { OpenOverlay } from '../roomOverlay';

const FLAG_SIZE = 38;

function isOwn({ userId }: ParticipantResponse): boolean {
  return userId === getCurrentUserId();
}

function ParticipantAvatar({
  participant,
  onPress,
}: {
  participant: ParticipantResponse;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const isSpeaking = useRoomStore((state) => state.speakingUserIds.includes(participant.userId));
  const name = isOwn(participant) ? t('common.you') : participant.displayName;
  return (
    <Touchable
      accessibilityLabel={`${name}, ${t(`languages.${participant.language}`)}`}
      onPress={onPress}
      style={styles.participant}
    >
      <View style={[styles.ring, isSpeaking && styles.speakingRing, !participant.isPresent && styles.away]}>
        <Flag language={participant.language} size={FLAG_SIZE} />
      </View>
      <AppText
        variant="caption"
        language={isOwn(participant) ? undefined : participant.language}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

/** The user comes first, and their flag changes their language. */
export function ParticipantStrip({ room, openOverlay }: { room: RoomResponse; openOverlay: OpenOverlay }) {
  const { t } = useTranslation();
  const participants = [
    ...room.participants.filter(isOwn),
    ...room.participants.filter((other) => !isOwn(other)),
  ];
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.participants}
      >
        {participants.map((participant) => (
          <ParticipantAvatar
            key={participant.userId}
            participant={participant}
            onPress={() => openOverlay(isOwn(participant) ? 'language' : 'people')}
          />
        ))}
      </ScrollView>
      {!!room.code && (
        <Touchable
          accessibilityLabel={`${t('rooms.invite.title')}, ${room.code}`}
          onPress={() => openOverlay('invite')}
          style={styles.codeButton}
        >
          <View style={styles.codePill}>
            <AppText
              variant="chip"
              language="en"
              color={colors.textSecondary}
              maxFontSizeMultiplier={1.2}
              style={styles.code}
            >
              {room.code}
            </AppText>
            <Icon name="qr-code" size={15} color={colors.textSecondary} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  participants: { gap: spacing.xxs, paddingStart: spacing.lg, paddingEnd: spacing.sm },
  participant: { width: 52, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: 2, borderRadius: radii.full, borderWidth: 2, borderColor: colors.transparent },
  speakingRing: { borderColor: colors.primaryBright },
  away: { opacity: opacities.disabled },
  name: { alignSelf: 'stretch' },
  codeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginStart: spacing.xs,
    marginEnd: spacing.gutter,
  },
  codePill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  code: { letterSpacing: 1.5 },
});
