import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { colors, gradients, radii, spacing, withOpacity } from '../../../constants/theme';
import type { ChatRowOf } from '../chatRows';

export function SongMessage({ message }: { message: ChatRowOf<'song'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      gradient={gradients.violet}
      borderColor={withOpacity(colors.violet, 0.35)}
      onPress={() => navigation.navigate('Song', { songId: message.songId })}
      style={styles.card}
    >
      <IconTile icon="musical-notes" color={colors.violet} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={colors.violet}>
          {t('songs.ready')}
        </AppText>
        <AppText variant="bodyStrong" language={message.language} numberOfLines={2}>
          {message.text}
        </AppText>
      </View>
      <Icon name="play-circle" size={36} color={colors.violet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '84%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderBottomStartRadius: radii.xs,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
