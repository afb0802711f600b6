import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { colors, gradients } from '../../../constants/theme';
import { useHasFeature } from '../../../stores/capabilitiesStore';
import { useProfileStore } from '../../../stores/profileStore';
import { styles } from '../styles/SettingsScreen.styles';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfileStore((state) => state.profile);
  const isEmailAvailable = useHasFeature('email');
  const email = profile?.email;
  const guestMessage = t(isEmailAvailable ? 'account.guestMessage' : 'errors.email_unavailable');

  return (
    <Card gradient={gradients.hero} style={styles.accountCard}>
      <View style={styles.accountRow}>
        <IconTile icon={email ? 'shield-checkmark' : 'person'} color={colors.primaryLight} size={52} />
        <View style={styles.accountText}>
          <AppText variant="heading" style={styles.accountName} language={email ? 'en' : undefined}>
            {email ?? t('account.guest')}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {email ? t('account.linkedMessage') : guestMessage}
          </AppText>
        </View>
      </View>
      {!email && isEmailAvailable && (
        <Button icon="mail" label={t('account.link')} onPress={() => navigation.navigate('LinkEmail')} />
      )}
    </Card>
  );
}
