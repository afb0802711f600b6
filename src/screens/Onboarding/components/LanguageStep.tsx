import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LanguageGrid } from '../../../components/LanguageGrid';
import { Orb } from '../../../components/Orb';
import { Screen } from '../../../components/Screen';
import { useInterfaceLanguage } from '../../../hooks/useInterfaceLanguage';
import { styles } from '../styles/OnboardingScreen.styles';

export function LanguageStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const { language, selectLanguage } = useInterfaceLanguage();

  return (
    <Screen isScrollable footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <View style={styles.brand}>
        <Orb size={40} />
        <AppText variant="heading" language="en">
          Maju
        </AppText>
      </View>
      <AppText variant="largeTitle" accessibilityRole="header">
        {t('onboarding.languageTitle')}
      </AppText>
      <LanguageGrid selectedLanguage={language} onSelect={selectLanguage} />
    </Screen>
  );
}
