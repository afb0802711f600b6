import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { colors } from '../../../constants/theme';
import { useHasFeature } from '../../../stores/capabilitiesStore';
import { useSongsStore } from '../../../stores/songsStore';

export function ActivityChips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSongMaker = useHasFeature('songs');
  const hasPendingSong = useSongsStore(({ songs }) => songs?.some(({ state }) => state === 'pending'));

  return (
    <ChipRow>
      {hasSongMaker && (
        <Chip
          label={t(hasPendingSong ? 'songs.pending' : 'songs.title')}
          icon={hasPendingSong ? 'hourglass' : 'musical-notes'}
          iconColor={colors.violet}
          onPress={() => navigation.navigate('Songs')}
        />
      )}
      <Chip
        label={t('games.wordChain.title')}
        icon="link"
        iconColor={colors.amber}
        onPress={() => navigation.navigate('WordChain')}
      />
      <Chip
        label={t('games.riddles.title')}
        icon="bulb"
        iconColor={colors.blue}
        onPress={() => navigation.navigate('Riddles')}
      />
    </ChipRow>
  );
}
