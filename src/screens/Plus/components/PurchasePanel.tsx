import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { colors } from '../../../constants/theme';
import { useServerValue } from '../../../hooks/useServerValue';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { StoreOffer } from '../../../services/billing/types';
import { getOffer } from '../../../stores/billingStore';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { usePurchase } from '../hooks/usePurchase';
import { styles } from '../styles/PlusScreen.styles';

const PERIOD_KEYS: Record<string, 'plus.perMonth' | 'plus.perYear' | undefined> = {
  P1M: 'plus.perMonth',
  P1Y: 'plus.perYear',
};

const loadOffer = async () => ({ data: await getOffer() });

function Price({ offer }: { offer: StoreOffer }) {
  const { t } = useTranslation();
  const periodKey = PERIOD_KEYS[offer.period];
  return (
    <View style={styles.price}>
      <AppText variant="display" align="center">
        {offer.price}
      </AppText>
      {periodKey && (
        <AppText variant="secondary" align="center">
          {t(periodKey)}
        </AppText>
      )}
    </View>
  );
}

export function PurchasePanel({ onPurchased }: { onPurchased: () => void }) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const { value: offer, loadErrorCode, reload } = useServerValue(loadOffer);
  const { activeAction, notice, startPurchase, startRestore } = usePurchase(onPurchased);
  const isBlocked = !isOnline || activeAction !== null;

  return (
    <>
      {offer && <Price offer={offer} />}
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t('common.noConnection')} />}
      {isOnline && loadErrorCode && (
        <Banner
          tone="error"
          message={getErrorCodeMessage(loadErrorCode, t)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {notice && <Banner {...notice} />}
      <Button
        label={t('plus.subscribe')}
        color={colors.amber}
        isLoading={activeAction === 'purchase' || (!offer && !loadErrorCode)}
        isDisabled={isBlocked || !offer}
        onPress={startPurchase}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('plus.restore')}
        isLoading={activeAction === 'restore'}
        isDisabled={isBlocked}
        onPress={startRestore}
      />
      <AppText variant="caption" align="center">
        {t('plus.renewalTerms')}
      </AppText>
    </>
  );
}
