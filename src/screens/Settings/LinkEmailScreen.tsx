import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../api/credentials';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../services/feedback/toasts';
import { discardCredentials } from '../../stores/accountActions';
import { refreshProfile } from '../../stores/profileStore';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { MergeStep } from './components/MergeStep';

export function LinkEmailScreen({ navigation }: RootScreenProps<'LinkEmail'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [existingAccount, setExistingAccount] = useState<Credentials | null>(null);

  async function finishVerification(account: Credentials | null) {
    if (account) {
      setExistingAccount(account);
      return;
    }
    await refreshProfile();
    showToast({ message: t('account.linked'), tone: 'success' });
    navigation.goBack();
  }

  if (existingAccount) {
    return (
      <MergeStep
        email={email}
        account={existingAccount}
        onBack={() => {
          discardCredentials(existingAccount);
          navigation.goBack();
        }}
      />
    );
  }
  if (isCodeSent) {
    return <CodeStep email={email} onVerified={finishVerification} onBack={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
      onBack={navigation.goBack}
    />
  );
}
