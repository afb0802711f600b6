import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FlagStack } from '../../../components/FlagStack';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { colors, spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatNoteDetails, getNoteTitle } from '../../../services/notes/noteText';
import type { Conversation } from '../../../services/sync/records';

const MODE_TILES: Record<Conversation['mode'], { icon: IconName; color: string }> = {
  onePhone: { icon: 'chatbubbles', color: colors.primaryBright },
  room: { icon: 'people', color: colors.blue },
  simultaneous: { icon: 'headset', color: colors.violet },
};

export const NoteCard = memo(function NoteCard({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  return (
    <Card
      onPress={() => navigation.navigate('Note', { conversationId: conversation.id })}
      style={styles.card}
      testID="note"
    >
      <View style={styles.row}>
        <IconTile {...MODE_TILES[conversation.mode]} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getNoteTitle(conversation, t)}
          </AppText>
          <AppText variant="secondary">{formatNoteDetails(conversation, language, t)}</AppText>
        </View>
        <FlagStack languages={conversation.languages} />
      </View>
      {!!conversation.summary && (
        <AppText
          variant="secondary"
          color={colors.textSecondary}
          language={conversation.summaryLanguage}
          numberOfLines={2}
        >
          {conversation.summary}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
