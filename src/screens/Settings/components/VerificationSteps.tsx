import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../../api/credentials';
import { showToast } from '../../../services/feedback/toasts';
import { discardCredentials } from '../../../stores/accountActions';
import { refreshProfile } from '../../../stores/profileStore';
import { CodeStep } from './CodeStep';
import { MergeStep } from './MergeStep';

interface VerificationStepsProps {
  email: string;
  onBack: () => void;
  onClose: () => void;
}

/** Asks for the mailed code, then offers a merge if another account already has `email`. */
export function VerificationSteps({ email, onBack, onClose }: VerificationStepsProps) {
  const { t } = useTranslation();
  const [existingAccount, setExistingAccount] = useState<Credentials | null>(null);

  async function finishVerification(account: Credentials | null) {
    if (account) {
      setExistingAccount(account);
      return;
    }
    await refreshProfile();
    showToast({ message: t('account.linked'), tone: 'success' });
    onClose();
  }

  if (!existingAccount) {
    return <CodeStep email={email} onVerified={finishVerification} onBack={onBack} />;
  }
  return (
    <MergeStep
      email={email}
      account={existingAccount}
      onBack={() => {
        discardCredentials(existingAccount);
        onClose();
      }}
    />
  );
}
