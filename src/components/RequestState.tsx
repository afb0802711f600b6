import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '../i18n/errorMessages';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineState } from './OfflineState';

interface RequestStateProps {
  /** Null while the request is running. */
  errorCode: string | null;
  onRetry: () => void;
}

/** Stands in for content that has not arrived: loading, offline or failed. */
export function RequestState({ errorCode, onRetry }: RequestStateProps) {
  const { t } = useTranslation();
  if (errorCode === null) return <LoadingState />;
  if (errorCode === 'network') return <OfflineState onRetry={onRetry} />;
  const message = getErrorCodeMessage(errorCode, t);
  // The generic message repeats ErrorState's title.
  return <ErrorState message={message === t('errors.unknown') ? undefined : message} onRetry={onRetry} />;
}
