import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../../api/credentials';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { showToast } from '../../../services/feedback/toasts';
import { switchToAccount } from '../../../stores/accountActions';
import { LinkStep } from './LinkStep';

interface MergeStepProps {
  email: string;
  account: Credentials;
  onBack: () => void;
}

export function MergeStep({ email, account, onBack }: MergeStepProps) {
  const { t } = useTranslation();
  const [mergeGuestData, setMergeGuestData] = useState(true);
  const { runAction, isPending, error } = useAction();

  function openAccount() {
    runAction(async () => {
      await switchToAccount(account, { mergeGuestData });
      showToast({ message: t('account.signedIn', { email }), tone: 'success' });
    });
  }

  return (
    <LinkStep
      icon="git-merge"
      title={t('account.mergeTitle')}
      message={t('account.mergeMessage', { email })}
      onBack={() => !isPending && onBack()}
      footer={
        <Button
          variant={mergeGuestData ? 'primary' : 'danger'}
          label={t(mergeGuestData ? 'account.mergeConfirm' : 'account.discardConfirm')}
          onPress={openAccount}
          isLoading={isPending}
        />
      }
    >
      <ListRow
        title={t('account.mergeLabel')}
        subtitle={t(mergeGuestData ? 'account.mergeHint' : 'account.discardHint')}
        control={
          <Toggle
            value={mergeGuestData}
            onValueChange={setMergeGuestData}
            accessibilityLabel={t('account.mergeLabel')}
            isDisabled={isPending}
          />
        }
      />
      {error !== null && <Banner tone="error" message={getErrorMessage(error, t)} />}
    </LinkStep>
  );
}
