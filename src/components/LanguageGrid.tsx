import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../constants/languages';
import { spacing } from '../constants/theme';
import { normalizeSearchText } from '../utils/searchText';
import { EmptyState } from './EmptyState';
import { LanguageOption, type LanguageNote } from './LanguageOption';
import { SearchField } from './SearchField';

export type { LanguageNote };

export interface LanguageGridProps {
  selectedLanguage: LanguageCode | null | undefined;
  onSelect: (language: LanguageCode) => void;
  getNotes?: (language: LanguageCode) => readonly LanguageNote[];
}

/** The narrowest window, at normal text size, in which no language name breaks mid-word. */
const MIN_TWO_COLUMN_WIDTH = 350;
const CELL_PADDING = 5;

/** A search field above the languages, the initial selection first. The parent scrolls it. */
export function LanguageGrid({ selectedLanguage, onSelect, getNotes }: LanguageGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [orderedLanguages] = useState(() => [
    ...LANGUAGE_CODES.filter((language) => language === selectedLanguage),
    ...LANGUAGE_CODES.filter((language) => language !== selectedLanguage),
  ]);

  const normalizedQuery = normalizeSearchText(query);
  const matches = orderedLanguages.filter((language) => {
    const key = `languages.${language}` as const;
    const names = [LANGUAGES[language].nativeName, t(key), t(key, { lng: 'en' })];
    return names.some((name) => normalizeSearchText(name).includes(normalizedQuery));
  });
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';

  return (
    <View style={styles.container}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('components.languagePicker.search')}
      />
      {matches.length === 0 && <EmptyState icon="language" title={t('components.languagePicker.noMatch')} />}
      <View accessibilityRole="radiogroup" style={styles.grid}>
        {matches.map((language) => (
          <View key={language} style={[styles.cell, { width: cellWidth }]}>
            <LanguageOption
              language={language}
              isSelected={language === selectedLanguage}
              notes={getNotes?.(language) ?? []}
              onSelect={onSelect}
              style={styles.option}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: { flexGrow: 1 },
});
