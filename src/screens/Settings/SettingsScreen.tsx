import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AboutSection } from './components/AboutSection';
import { AccountCard } from './components/AccountCard';
import { DataSection } from './components/DataSection';
import { PlanRow } from './components/PlanRow';
import { SpeechSection } from './components/SpeechSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable edges={['top']} header={<ScreenHeader title={t('tabs.settings')} />}>
      <AccountCard />
      <PlanRow />
      <SpeechSection />
      <AboutSection />
      <DataSection />
      <AppText variant="caption" align="center" language="en">
        {['Maju', Constants.expoConfig?.version].join(' ').trim()}
      </AppText>
    </Screen>
  );
}
