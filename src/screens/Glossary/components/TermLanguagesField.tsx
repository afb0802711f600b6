import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import type { LanguageCode } from '../../../constants/languages';
import { spacing } from '../../../constants/theme';
import type { TermLanguages } from '../../../services/glossaries/termDraft';

interface TermLanguagesFieldProps {
  languages: TermLanguages;
  onChange: (languages: TermLanguages) => void;
}

/** The two languages stay distinct: choosing the other side's language swaps them. */
export function TermLanguagesField({
  languages: { sourceLang, targetLang },
  onChange,
}: TermLanguagesFieldProps) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<keyof TermLanguages>('sourceLang');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const languages = { sourceLang, targetLang };

  function swapLanguages() {
    onChange({ sourceLang: targetLang, targetLang: sourceLang });
  }

  function selectLanguage(language: LanguageCode) {
    const nextLanguages = { ...languages, [editedField]: language };
    if (nextLanguages.sourceLang === nextLanguages.targetLang) swapLanguages();
    else onChange(nextLanguages);
  }

  function renderChip(field: keyof TermLanguages) {
    const name = t(`languages.${languages[field]}`);
    return (
      <Chip
        flag={languages[field]}
        label={name}
        accessibilityLabel={`${t(`glossary.${field}`)}: ${name}`}
        style={styles.chip}
        onPress={() => {
          setEditedField(field);
          setIsPickerVisible(true);
        }}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderChip('sourceLang')}
      <IconButton
        icon="swap-horizontal"
        variant="plain"
        accessibilityLabel={t('glossary.swapLanguages')}
        onPress={swapLanguages}
      />
      {renderChip('targetLang')}
      <LanguagePickerSheet
        isVisible={isPickerVisible}
        title={t(`glossary.${editedField}`)}
        selectedLanguage={languages[editedField]}
        onSelect={selectLanguage}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chip: { flex: 1 },
});
