import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../../api/credentials';
import { sendEmailCode, verifyEmailCode } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatDuration } from '../../../i18n/formatting';
import { showToast } from '../../../services/feedback/toasts';
import { useCountdown } from '../hooks/useCountdown';
import { styles } from '../styles/LinkEmailScreen.styles';
import { CODE_LENGTH, extractCode } from '../verificationCode';
import { LinkStep } from './LinkStep';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  /** Receives the account that already has `email`, or null when the guest now has it. */
  onVerified: (existingAccount: Credentials | null) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, onVerified, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { runAction, isPending, error, clearError } = useAction();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function submitCode(completeCode: string) {
    runAction(async () => {
      const { data } = await verifyEmailCode({ body: { email, code: completeCode } });
      await onVerified(data.existingAccount);
    });
  }

  function changeCode(text: string) {
    const newCode = extractCode(text);
    setCode(newCode);
    clearError();
    if (newCode.length === CODE_LENGTH && newCode !== code && !isPending) {
      submitCode(newCode);
    }
  }

  function resendCode() {
    runAction(async () => {
      await sendEmailCode({ body: { email } });
      setCode('');
      restartCountdown();
      showToast({ message: t('account.codeResent'), tone: 'success' });
    });
  }

  return (
    <LinkStep
      icon="mail-open"
      title={t('account.codeTitle')}
      message={t('account.codeMessage', { email })}
      onBack={onBack}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submitCode(code)}
          isLoading={isPending}
          isDisabled={code.length < CODE_LENGTH}
        />
      }
    >
      <TextField
        label={t('account.codeLabel')}
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error, t) : null}
        language="en"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
      />
      {remainingSeconds > 0 ? (
        <AppText variant="secondary" align="center">
          {t('account.resendLater', { time: formatDuration(remainingSeconds * 1000) })}
        </AppText>
      ) : (
        <Button variant="ghost" label={t('account.resend')} onPress={resendCode} isDisabled={isPending} />
      )}
    </LinkStep>
  );
}
