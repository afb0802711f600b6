import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { colors } from '../../../constants/theme';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { styles } from '../styles/LinkEmailScreen.styles';

interface LinkStepProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** The layout that the steps of email linking share. */
export function LinkStep({ icon, title, message, footer, onBack, children }: LinkStepProps) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  return (
    <Screen isScrollable header={<ScreenHeader onBack={onBack} />} footer={footer}>
      <View style={styles.introduction}>
        <View style={styles.icon}>
          <IconTile icon={icon} size={60} />
        </View>
        <AppText variant="largeTitle" accessibilityRole="header">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('common.noConnection')} />}
      {children}
    </Screen>
  );
}
