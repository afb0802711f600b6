import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { ListRow } from '../../../components/ListRow';
import { LANGUAGES } from '../../../constants/languages';
import { colors } from '../../../constants/theme';
import { useInterfaceLanguage } from '../../../hooks/useInterfaceLanguage';
import { useSpeechStore } from '../../../stores/speechStore';
import { useVoices } from '../hooks/useVoices';
import { SettingsGroup } from './SettingsGroup';
import { formatSpeed, VoiceSheet } from './VoiceSheet';

export function SpeechSection() {
  const { t } = useTranslation();
  const { language, selectLanguage } = useInterfaceLanguage();
  const { selectedLabel } = useVoices();
  const speed = useSpeechStore((state) => state.speed);
  const [openSheet, setOpenSheet] = useState<'language' | 'voice' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t('settings.speechSection')}>
        <ListRow
          variant="plain"
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGES[language].nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          variant="plain"
          icon="volume-high"
          iconColor={colors.violet}
          title={t('settings.voiceAndSpeed')}
          subtitle={`${selectedLabel} · ${formatSpeed(speed, language)}`}
          onPress={() => setOpenSheet('voice')}
        />
      </SettingsGroup>
      <LanguagePickerSheet
        isVisible={openSheet === 'language'}
        title={t('settings.language')}
        selectedLanguage={language}
        onSelect={selectLanguage}
        onClose={closeSheet}
      />
      <VoiceSheet isVisible={openSheet === 'voice'} onClose={closeSheet} />
    </>
  );
}
