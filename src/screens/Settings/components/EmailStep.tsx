import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/ApiError';
import { sendEmailCode } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { LinkStep } from './LinkStep';

interface EmailStepProps {
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({ onCodeSent, onBack }: EmailStepProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { runAction, isPending, error, clearError } = useAction();
  const email = text.trim();
  const canSubmit = email !== '' && !isPending;
  // The server alone defines what a valid address is.
  const errorMessage =
    getErrorCode(error) === 'invalid_input' ? t('account.invalidEmail') : getErrorMessage(error, t);

  function submitEmail() {
    runAction(async () => {
      await sendEmailCode({ body: { email } });
      onCodeSent(email);
    });
  }

  return (
    <LinkStep
      icon="mail"
      title={t('account.emailTitle')}
      message={t('account.emailMessage')}
      onBack={onBack}
      footer={
        <Button
          label={t('account.sendCode')}
          onPress={submitEmail}
          isLoading={isPending}
          isDisabled={email === ''}
        />
      }
    >
      <TextField
        label={t('account.emailLabel')}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          clearError();
        }}
        error={error ? errorMessage : null}
        language="en"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={canSubmit ? submitEmail : undefined}
      />
    </LinkStep>
  );
}
