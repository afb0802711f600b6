import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, gradients, withOpacity } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { getServices } from '../../services/services';
import { useHasFeature } from '../../stores/capabilitiesStore';
import { useProfileStore } from '../../stores/profileStore';
import { PurchasePanel } from './components/PurchasePanel';
import { styles } from './styles/PlusScreen.styles';

const BENEFITS = [
  { name: 'capacity', icon: 'people' },
  { name: 'video', icon: 'videocam' },
  { name: 'files', icon: 'attach' },
] as const;

function PlanFooter({ hasPlus, onPurchased }: { hasPlus: boolean; onPurchased: () => void }) {
  const { t } = useTranslation();
  const { store } = getServices();
  const hasBilling = useHasFeature('billing');
  if (!hasBilling && !hasPlus) {
    return <Banner message={t('errors.billing_unavailable')} />;
  }
  if (!store) {
    return (
      <Banner icon="phone-portrait-outline" message={t(hasPlus ? 'plus.manageOnPhone' : 'plus.buyOnPhone')} />
    );
  }
  if (hasPlus) {
    return (
      <Button
        variant="secondary"
        label={t('plus.manage')}
        onPress={() => void openURL(store.managementUrl)}
      />
    );
  }
  return <PurchasePanel onPurchased={onPurchased} />;
}

export function PlusScreen({ navigation }: RootScreenProps<'Plus'>) {
  const { t } = useTranslation();
  const hasPlus = useProfileStore((state) => state.profile?.plan === 'plus');
  const hasCalls = useHasFeature('calls');
  const benefits = BENEFITS.filter(({ name }) => hasCalls || name !== 'video');

  return (
    <Screen isScrollable header={<ScreenHeader title={t('plus.title')} onBack={navigation.goBack} />}>
      <View style={styles.hero}>
        <IconTile icon={hasPlus ? 'checkmark-circle' : 'star'} color={colors.amber} size={72} />
        <AppText variant="largeTitle" align="center" accessibilityRole="header">
          {t(hasPlus ? 'plus.activeHeadline' : 'plus.headline')}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('plus.description')}
        </AppText>
      </View>
      <Card
        gradient={gradients.premium}
        borderColor={withOpacity(colors.amber, 0.45)}
        style={styles.benefits}
      >
        {benefits.map(({ name, icon }) => (
          <ListRow
            key={name}
            variant="plain"
            icon={icon}
            iconColor={colors.amber}
            title={t(`plus.benefits.${name}.title`)}
            subtitle={t(`plus.benefits.${name}.description`)}
          />
        ))}
      </Card>
      <View style={styles.footer}>
        <PlanFooter hasPlus={hasPlus} onPurchased={navigation.goBack} />
      </View>
    </Screen>
  );
}
