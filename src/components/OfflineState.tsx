import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry?: () => void;
}

export function OfflineState({ message, onRetry }: OfflineStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline"
      color={colors.amber}
      title={t('common.noConnection')}
      message={message ?? t('components.offline.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
