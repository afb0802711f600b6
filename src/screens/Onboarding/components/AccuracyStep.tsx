import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccuracyNotice } from '../../../components/AccuracyNotice';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Orb } from '../../../components/Orb';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Toggle } from '../../../components/Toggle';
import { colors } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { startGuestSession, useSessionStore } from '../../../stores/sessionStore';
import { styles } from '../styles/OnboardingScreen.styles';

export function AccuracyStep({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const hasPreviousData = useSessionStore((state) => state.previousUserId !== null);
  const [copyPreviousData, setCopyPreviousData] = useState(true);
  const { runAction, isPending, error } = useAction();

  const footer = (
    <>
      {hasPreviousData && (
        <ListRow
          title={t('onboarding.copyTitle')}
          subtitle={t(copyPreviousData ? 'onboarding.copyMessage' : 'onboarding.discardMessage')}
          control={
            <Toggle
              value={copyPreviousData}
              onValueChange={setCopyPreviousData}
              accessibilityLabel={t('onboarding.copyTitle')}
            />
          }
        />
      )}
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('onboarding.offline')} />}
      {isOnline && error !== null && <Banner tone="error" message={getErrorMessage(error, t)} />}
      <Button
        label={t('onboarding.accept')}
        onPress={() => runAction(() => startGuestSession({ copyPreviousData }))}
        isLoading={isPending}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <Screen isScrollable header={<ScreenHeader onBack={onBack} />} footer={footer}>
      <View style={styles.hero}>
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Orb size={80} />
          </View>
        </View>
        <AppText variant="largeTitle" align="center" accessibilityRole="header">
          {t('accuracy.title')}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('accuracy.message')}
        </AppText>
      </View>
      <AccuracyNotice />
    </Screen>
  );
}
