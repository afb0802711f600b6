import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

import { colors, spacing, withOpacity } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

const PERMISSION_ICONS = {
  microphone: 'mic-off',
  camera: 'videocam-off',
  photos: 'images',
  notifications: 'notifications-off',
} as const;

interface PermissionDeniedProps {
  permission: keyof typeof PERMISSION_ICONS;
  /** Requests the permission again. Offered in browsers, which cannot link to their settings. */
  onRetry?: () => void;
  /** A card, for use among other content. */
  isCompact?: boolean;
}

export function PermissionDenied({ permission, onRetry, isCompact = false }: PermissionDeniedProps) {
  const { t } = useTranslation();
  const isWeb = Platform.OS === 'web';
  const title = t(`components.permission.${permission}.title`);
  const reason = t(`components.permission.${permission}.reason`);
  const steps = t(isWeb ? 'components.permission.browserSteps' : 'components.permission.phoneSteps');
  const message = `${reason} ${steps}`;
  const action: ButtonAction | undefined = isWeb
    ? onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }
    : {
        label: t('common.openSettings'),
        icon: 'settings-outline',
        onPress: () => void Linking.openSettings(),
      };

  if (!isCompact) {
    return (
      <EmptyState
        icon={PERMISSION_ICONS[permission]}
        color={colors.amber}
        title={title}
        message={message}
        action={action}
      />
    );
  }

  return (
    <Card borderColor={withOpacity(colors.amber, 0.35)} style={styles.card}>
      <AppText variant="bodyStrong" color={colors.amber} accessibilityRole="alert">
        {title}
      </AppText>
      <AppText variant="secondary" color={colors.textSecondary}>
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="secondary" size="small" color={colors.amber} style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  action: { marginTop: spacing.sm },
});
