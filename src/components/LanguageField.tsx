import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode } from '../constants/languages';
import { Flag } from './Flag';
import { LanguagePickerSheet } from './LanguagePickerSheet';
import { ListRow } from './ListRow';

interface LanguageFieldProps {
  label: string;
  language: LanguageCode;
  onChange: (language: LanguageCode) => void;
}

/** A row that shows `language` and opens the picker. */
export function LanguageField({ label, language, onChange }: LanguageFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        title={t(`languages.${language}`)}
        subtitle={label}
        leading={<Flag language={language} size={36} />}
        onPress={() => setIsPicking(true)}
      />
      <LanguagePickerSheet
        isVisible={isPicking}
        title={label}
        selectedLanguage={language}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
