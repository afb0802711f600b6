import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { LANGUAGES } from '../../../constants/languages';
import { colors, gradients, radii, spacing } from '../../../constants/theme';
import type { ImportError } from '../../../services/glossaries/import/ImportError';
import { MAX_FILE_MEGABYTES } from '../../../services/glossaries/import/pickTableFile';
import { getStarterTerms } from '../../../services/glossaries/starters';

interface ImportSourceFormProps {
  pastedText: string;
  error: ImportError | null;
  isReading: boolean;
  onChangePastedText: (text: string) => void;
  onChooseFile: () => void;
}

const EXAMPLE_ROWS = [
  [LANGUAGES.ko.nativeName, LANGUAGES.en.nativeName],
  ...getStarterTerms('shipyard')
    .slice(0, 2)
    .map((term) => [term.sourceText, term.targetText]),
];

export function ImportSourceForm({
  pastedText,
  error,
  isReading,
  onChangePastedText,
  onChooseFile,
}: ImportSourceFormProps) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={t(`glossary.import.errors.${error.code}`, {
            row: error.rowNumber,
            megabytes: MAX_FILE_MEGABYTES,
          })}
        />
      )}
      <Card gradient={gradients.hero} style={styles.card}>
        <AppText color={colors.textSecondary}>{t('glossary.import.instructions')}</AppText>
        <View aria-hidden style={styles.table}>
          {EXAMPLE_ROWS.map(([korean, english], index) => (
            <View key={korean} style={styles.tableRow}>
              <AppText variant={index === 0 ? 'label' : 'secondary'} language="ko" style={styles.cell}>
                {korean}
              </AppText>
              <AppText variant={index === 0 ? 'label' : 'secondary'} language="en" style={styles.cell}>
                {english}
              </AppText>
            </View>
          ))}
        </View>
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('glossary.import.chooseFile')}
          isLoading={isReading}
          onPress={onChooseFile}
        />
      </Card>
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label={t('glossary.import.paste')}
        value={pastedText}
        onChangeText={onChangePastedText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  table: { gap: 1, borderRadius: radii.sm, overflow: 'hidden' },
  tableRow: { flexDirection: 'row', gap: 1 },
  cell: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.backgroundDeep,
  },
});
