import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SongResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { refreshSongs, useSongsStore } from '../../../stores/songsStore';
import { SongCover } from './SongCover';

export function SongList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { songs, loadErrorCode } = useSongsStore();

  function describeSong({ state, style }: SongResponse): string {
    return t(state === 'ready' ? `songs.styles.${style}` : `songs.${state}`);
  }

  if (songs === null && loadErrorCode !== null) {
    const action = { label: t('common.retry'), onPress: refreshSongs };
    return <Banner tone="warning" message={getErrorCodeMessage(loadErrorCode)} action={action} />;
  }
  if (!songs?.length) return null;

  return (
    <>
      <SectionLabel>{t('songs.yourSongs')}</SectionLabel>
      {songs.map((song) => (
        <ListRow
          key={song.id}
          title={song.title}
          titleLanguage={song.language}
          subtitle={describeSong(song)}
          leading={<SongCover songStyle={song.style} size={48} />}
          onPress={() => navigation.navigate('Song', { songId: song.id })}
        />
      ))}
    </>
  );
}
