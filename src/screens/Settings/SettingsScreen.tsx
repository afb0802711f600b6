import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../../components/Flag';
import { LanguagePickerSheet } from '../../components/LanguagePickerSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LANGUAGES } from '../../constants/languages';
import { sizes } from '../../constants/theme';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { language, selectLanguage } = useInterfaceLanguage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Screen isScrollable edges={['top']} header={<ScreenHeader title={t('tabs.settings')} />}>
      <ListRow
        title={t('settings.language')}
        subtitle={LANGUAGES[language].nativeName}
        leading={<Flag language={language} size={sizes.iconTile} />}
        onPress={() => setIsPickerVisible(true)}
      />
      <LanguagePickerSheet
        isVisible={isPickerVisible}
        title={t('settings.language')}
        selectedLanguage={language}
        onSelect={selectLanguage}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
