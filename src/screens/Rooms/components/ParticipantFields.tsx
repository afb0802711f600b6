import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../../../components/Flag';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { LANGUAGES } from '../../../constants/languages';
import { useLanguageNotes } from '../../../hooks/useLanguageNotes';
import type { ParticipantForm } from '../hooks/useParticipantForm';

const MAX_DISPLAY_NAME_LENGTH = 30;

export function ParticipantFields({ form, onSubmit }: { form: ParticipantForm; onSubmit: () => void }) {
  const { t } = useTranslation();
  const getNotes = useLanguageNotes();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  return (
    <>
      <TextField
        label={t('rooms.form.name')}
        value={form.displayName}
        onChangeText={form.setDisplayName}
        onSubmitEditing={onSubmit}
        error={form.hasNameError ? t('rooms.form.nameRequired') : null}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        returnKeyType="done"
      />
      <ListRow
        leading={<Flag language={form.language} size={36} />}
        title={LANGUAGES[form.language].nativeName}
        titleLanguage={form.language}
        subtitle={t('rooms.form.language')}
        onPress={() => setIsPickingLanguage(true)}
      />
      <LanguagePickerSheet
        isVisible={isPickingLanguage}
        title={t('rooms.form.language')}
        selectedLanguage={form.language}
        getNotes={getNotes}
        onSelect={form.setLanguage}
        onClose={() => setIsPickingLanguage(false)}
      />
    </>
  );
}
