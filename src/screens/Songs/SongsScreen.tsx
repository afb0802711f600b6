import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { LanguageField } from '../../components/LanguageField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getLanguage } from '../../i18n/i18n';
import type { RootScreenProps } from '../../navigation/types';
import {
  MAX_LYRICS_LENGTH,
  refreshSongs,
  SONG_STYLES,
  submitSongDraft,
  updateSongDraft,
  useSongDraftStore,
} from '../../stores/songsStore';
import { SongList } from './components/SongList';
import { SONG_STYLE_COLORS } from './songColors';
import { styles } from './styles/SongsScreen.styles';

export function SongsScreen({ navigation }: RootScreenProps<'Songs'>) {
  const { t } = useTranslation();
  const draft = useSongDraftStore();
  const [language, setLanguage] = useState(getLanguage);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => {
    void refreshSongs();
  }, []);

  function changeLyrics(lyrics: string) {
    setError(null);
    updateSongDraft({ lyrics });
  }

  async function submitSong() {
    if (draft.lyrics.trim() === '') return setError(t('songs.lyricsRequired'));
    setError(null);
    setIsSubmitting(true);
    try {
      navigation.navigate('Song', { songId: await submitSongDraft(language) });
    } catch (failure) {
      setError(getErrorMessage(failure));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('songs.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('songs.create')}
          icon="musical-notes"
          isLoading={isSubmitting}
          onPress={submitSong}
        />
      }
      isScrollable
    >
      <TextField
        label={t('songs.lyrics')}
        placeholder={t('songs.lyricsPlaceholder')}
        value={draft.lyrics}
        onChangeText={changeLyrics}
        error={error}
        language={language}
        maxLength={MAX_LYRICS_LENGTH}
        hasCounter
        multiline
        inputStyle={styles.lyrics}
      />
      <SectionLabel>{t('songs.style')}</SectionLabel>
      <ChipRow isWrapping>
        {SONG_STYLES.map((style) => (
          <Chip
            key={style}
            label={t(`songs.styles.${style}`)}
            icon="disc"
            iconColor={SONG_STYLE_COLORS[style]}
            isSelected={style === draft.style}
            onPress={() => updateSongDraft({ style })}
          />
        ))}
      </ChipRow>
      <LanguageField label={t('games.language')} language={language} onChange={setLanguage} />
      <SongList />
    </Screen>
  );
}
