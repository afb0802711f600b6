import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { LanguageCode } from '../../../constants/languages';
import { colors } from '../../../constants/theme';

const MAX_TEXT_LENGTH = 5_000;

interface TypingSheetProps {
  isVisible: boolean;
  title: string;
  initialText: string;
  language: LanguageCode;
  onSubmit: (text: string) => void;
  /** Offered when an existing turn is edited. */
  onRemove?: () => void;
  onClose: () => void;
}

/** It is never rotated, because the system keyboard cannot be. */
export function TypingSheet({
  isVisible,
  title,
  initialText,
  language,
  onSubmit,
  onRemove,
  onClose,
}: TypingSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();

  function handleSubmit() {
    onSubmit(trimmedText);
    onClose();
  }

  function handleRemove() {
    onRemove?.();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      hasUnsavedChanges={trimmedText !== initialText.trim()}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('interpreter.turn.translate')}
            icon="language"
            isDisabled={trimmedText === '' || !isVisible}
            onPress={handleSubmit}
          />
          {onRemove && (
            <Button
              label={t('common.remove')}
              variant="ghost"
              size="small"
              color={colors.danger}
              onPress={handleRemove}
            />
          )}
        </>
      }
    >
      <TextField
        label={t('interpreter.turn.message')}
        value={text}
        onChangeText={setText}
        language={language}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
