import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { listStyles } from '../../../components/ListSeparator';
import { SectionLabel } from '../../../components/SectionLabel';
import { colors, radii, spacing, withOpacity } from '../../../constants/theme';
import type { ImportPreview, RejectedRow } from '../../../services/glossaries/import/previewImport';
import type { TermLanguages } from '../../../services/glossaries/termDraft';
import { TermLanguagesField } from './TermLanguagesField';
import { TermCard } from './TermRow';

interface ImportPreviewListProps {
  preview: ImportPreview;
  languages: TermLanguages;
  onChangeLanguages: (languages: TermLanguages) => void;
}

const SAMPLE_TERM_COUNT = 3;

/** Shows the first terms as they will be stored, then every rejected row with its reason. */
export function ImportPreviewList({ preview, languages, onChangeLanguages }: ImportPreviewListProps) {
  const { t } = useTranslation();
  const { terms, rejectedRows, hasOwnLanguages } = preview;
  const hiddenTermCount = terms.length - SAMPLE_TERM_COUNT;

  const header = (
    <View style={styles.header}>
      {!hasOwnLanguages && <TermLanguagesField languages={languages} onChange={onChangeLanguages} />}
      {terms.length === 0 ? (
        <Banner tone="warning" message={t('glossary.import.nothingToImport')} />
      ) : (
        <>
          <SectionLabel>{t('glossary.import.ready', { total: terms.length })}</SectionLabel>
          <View>
            {terms.slice(0, SAMPLE_TERM_COUNT).map((term, index) => (
              <TermCard key={index} term={term} />
            ))}
            {hiddenTermCount > 0 && (
              <AppText variant="secondary" align="center">
                {t('glossary.import.more', { total: hiddenTermCount })}
              </AppText>
            )}
          </View>
        </>
      )}
      {rejectedRows.length > 0 && (
        <SectionLabel>{t('glossary.import.skipped', { total: rejectedRows.length })}</SectionLabel>
      )}
    </View>
  );

  return (
    <FlashList
      data={rejectedRows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <RejectedRowCard row={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={listStyles.content}
      tabIndex={0}
    />
  );
}

function RejectedRowCard({ row }: { row: RejectedRow }) {
  const { t } = useTranslation();
  const text = row.cells.filter((cell) => cell !== '').join(' · ');
  return (
    <Card borderColor={withOpacity(colors.amber, 0.3)} style={styles.rejectedRow} testID="rejected-row">
      <AppText variant="label" numberOfLines={2}>
        {t('glossary.import.row', { row: row.rowNumber, text })}
      </AppText>
      <AppText variant="secondary" color={colors.amber}>
        {t(`glossary.problems.${row.reason}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  rejectedRow: {
    gap: spacing.xxs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});
