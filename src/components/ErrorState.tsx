import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      color={colors.danger}
      title={title ?? t('components.error.title')}
      message={message ?? t('components.error.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
