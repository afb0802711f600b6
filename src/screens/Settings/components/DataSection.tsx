import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InfoList } from '../../../components/InfoList';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { showToast } from '../../../services/feedback/toasts';
import { deleteAccount, signOut } from '../../../stores/accountActions';
import { useProfileStore } from '../../../stores/profileStore';
import { synchronize, useSyncStore } from '../../../stores/syncStore';
import { SettingsGroup } from './SettingsGroup';

const STORED_DATA = [
  { name: 'speech', icon: 'mic', color: colors.primaryBright },
  { name: 'server', icon: 'cloud', color: colors.blue },
  { name: 'device', icon: 'phone-portrait', color: colors.violet },
  { name: 'crashes', icon: 'bug', color: colors.amber },
] as const;

function showError(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

export function DataSection() {
  const { t } = useTranslation();
  const isLinked = useProfileStore((state) => state.profile?.isGuest === false);
  const hasUnsyncedChanges = useSyncStore((state) => state.batches.length > 0);
  const [overlay, setOverlay] = useState<'storedData' | 'signOut' | 'delete' | null>(null);
  const { runAction, isPending } = useAction();
  const closeOverlay = () => setOverlay(null);

  function askToSignOut() {
    void synchronize();
    setOverlay('signOut');
  }

  return (
    <>
      <SettingsGroup title={t('settings.dataSection')}>
        <ListRow
          variant="plain"
          icon="lock-closed"
          iconColor={colors.success}
          title={t('settings.storedData.title')}
          onPress={() => setOverlay('storedData')}
        />
        {isLinked && (
          <ListRow
            variant="plain"
            icon="log-out"
            iconColor={colors.amber}
            title={t('account.signOut')}
            onPress={askToSignOut}
          />
        )}
        <ListRow
          variant="plain"
          icon="trash"
          isDestructive
          title={t('account.delete')}
          onPress={() => setOverlay('delete')}
        />
      </SettingsGroup>
      <Sheet
        isVisible={overlay === 'storedData'}
        onClose={closeOverlay}
        title={t('settings.storedData.title')}
      >
        <InfoList
          items={STORED_DATA.map(({ name, icon, color }) => ({
            icon,
            color,
            title: t(`settings.storedData.${name}Title`),
            message: t(`settings.storedData.${name}Message`),
          }))}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={overlay === 'signOut'}
        icon="log-out"
        title={t('account.signOutTitle')}
        message={t(hasUnsyncedChanges ? 'account.signOutUnsyncedMessage' : 'account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        isDestructive={hasUnsyncedChanges}
        isLoading={isPending}
        onConfirm={() => runAction(() => signOut().catch(showError))}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('account.deleteTitle')}
        message={[t('account.deleteMessage'), t('account.deleteExceptions')].join('\n\n')}
        confirmLabel={t('account.deleteConfirm')}
        isDestructive
        isLoading={isPending}
        onConfirm={() => runAction(() => deleteAccount().catch(showError))}
        onCancel={closeOverlay}
      />
    </>
  );
}
