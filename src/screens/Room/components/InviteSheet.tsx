import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { colors, gradients, spacing } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../services/feedback/toasts';
import { createRoomLink } from '../../../services/rooms/roomLink';
import { sharing } from '../../../services/sharing/sharing';
import { QrCode } from './QrCode';

interface InviteSheetProps {
  title: string;
  code: string;
  isVisible: boolean;
  onClose: () => void;
}

export function InviteSheet({ title, code, isVisible, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const link = createRoomLink(code);
  const confirmCopy = () => showToast({ message: t('common.copied'), tone: 'success' });

  async function copyCode() {
    await setStringAsync(code);
    confirmCopy();
  }

  async function shareLink() {
    onClose();
    if ((await sharing.shareText(title, link)) === 'copied') {
      confirmCopy();
    }
  }

  return (
    <Sheet isVisible={isVisible} title={t('rooms.invite.title')} onClose={onClose}>
      <Card gradient={gradients.hero} borderColor={colors.borderStrong} style={styles.card}>
        <QrCode text={link} accessibilityLabel={t('rooms.invite.qrCode')} />
        <AppText variant="display" language="en" align="center" maxFontSizeMultiplier={1} style={styles.code}>
          {code}
        </AppText>
        <AppText variant="secondary" align="center" color={colors.textSecondary}>
          {t('rooms.invite.hint')}
        </AppText>
      </Card>
      <Button label={t('rooms.invite.shareLink')} icon="share-outline" onPress={() => runAction(shareLink)} />
      <Button
        label={t('rooms.invite.copyCode')}
        icon="copy-outline"
        variant="secondary"
        onPress={() => runAction(copyCode)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xxl },
  code: { letterSpacing: 6 },
});
