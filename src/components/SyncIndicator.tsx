import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { useConnectivityStore } from '../stores/connectivityStore';
import { synchronize, useSyncStore } from '../stores/syncStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { RefusedChangesSheet } from './RefusedChangesSheet';
import { Sheet } from './Sheet';

/** Online, most changes sync within this delay, and the indicator would only flicker. */
const ONLINE_DELAY_MS = 2_000;

/** A header button that exists only while changes wait for the server, or were refused by it. */
export function SyncIndicator() {
  const hasRefusals = useSyncStore(({ batches }) => batches.some(({ refusalCode }) => refusalCode !== null));
  const hasChanges = useSyncStore(({ batches }) => batches.length > 0);
  if (hasRefusals) {
    return <RefusedIndicator />;
  }
  return hasChanges ? <WaitingIndicator /> : null;
}

function RefusedIndicator() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="alert-circle"
        color={colors.amber}
        accessibilityLabel={t('sync.refusedTitle')}
        onPress={() => setIsOpen(true)}
      />
      <RefusedChangesSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function WaitingIndicator() {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [isShown, setIsShown] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), isOnline ? ONLINE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isOnline]);

  async function retrySync() {
    setIsSyncing(true);
    await synchronize();
    setIsSyncing(false);
  }

  if (!isShown) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        variant="plain"
        accessibilityLabel={t('sync.waitingTitle')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sync.waitingTitle')}
        footer={
          isOnline && (
            <Button label={t('sync.syncNow')} variant="secondary" isLoading={isSyncing} onPress={retrySync} />
          )
        }
      >
        <AppText color={colors.textSecondary}>{t('sync.waitingMessage')}</AppText>
      </Sheet>
    </>
  );
}
