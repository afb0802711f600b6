import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { Composer } from '../../../components/Composer';
import type { LanguageCode } from '../../../constants/languages';
import { colors } from '../../../constants/theme';

const MAX_ENTRY_LENGTH = 40;

interface GameControlsProps {
  placeholder: string;
  language: LanguageCode;
  isBusy: boolean;
  hasHint: boolean;
  /** Resolves with whether the entry was used. A refused entry stays in the field. */
  onSubmit: (text: string) => Promise<boolean>;
  onHint: () => void;
  onGiveUp: () => void;
}

export function GameControls({
  placeholder,
  language,
  isBusy,
  hasHint,
  onSubmit,
  onHint,
  onGiveUp,
}: GameControlsProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  async function submitEntry() {
    if (await onSubmit(text)) setText('');
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('games.hint')}
          icon="bulb"
          iconColor={colors.amber}
          isDisabled={isBusy || !hasHint}
          onPress={onHint}
        />
        <Chip label={t('games.giveUp')} icon="flag" isDisabled={isBusy} onPress={onGiveUp} />
      </ChipRow>
      <Composer
        value={text}
        onChangeText={setText}
        onSend={submitEntry}
        canSend={!isBusy && text.trim() !== ''}
        placeholder={placeholder}
        language={language}
        maxLength={MAX_ENTRY_LENGTH}
      />
    </>
  );
}
