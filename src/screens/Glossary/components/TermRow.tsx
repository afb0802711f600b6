import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsCrampedLayout } from '../../../hooks/useIsCrampedLayout';
import type { TermDraft } from '../../../services/glossaries/termDraft';
import type { Term } from '../../../services/sync/records';

interface TermCardProps {
  term: TermDraft;
  onPress?: () => void;
}

const MAX_SIDE_BY_SIDE_LENGTH = 24;

export function TermCard({ term, onPress }: TermCardProps) {
  const isCramped = useIsCrampedLayout();
  const isSideBySide =
    !isCramped && Math.max(term.sourceText.length, term.targetText.length) <= MAX_SIDE_BY_SIDE_LENGTH;

  return (
    <Card onPress={onPress} style={styles.card} testID="term">
      <View style={isSideBySide ? styles.columns : styles.lines}>
        <View style={[styles.side, isSideBySide && styles.sourceColumn]}>
          <Flag language={term.sourceLang} size={18} />
          <AppText variant="bodyStrong" language={term.sourceLang} style={styles.text}>
            {term.sourceText}
          </AppText>
        </View>
        <View style={[styles.side, isSideBySide && styles.targetColumn]}>
          <Flag language={term.targetLang} size={18} />
          <AppText language={term.targetLang} color={colors.textSecondary} style={styles.text}>
            {term.targetText}
          </AppText>
        </View>
      </View>
      {!!term.note && (
        <AppText variant="secondary" numberOfLines={2}>
          {term.note}
        </AppText>
      )}
    </Card>
  );
}

export const TermRow = memo(function TermRow({ term, onEdit }: { term: Term; onEdit: (term: Term) => void }) {
  return <TermCard term={term} onPress={() => onEdit(term)} />;
});

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: spacing.sm, paddingVertical: 14, borderRadius: radii.md },
  lines: { gap: 6 },
  sourceColumn: { flex: 4 },
  targetColumn: { flex: 5 },
  columns: { flexDirection: 'row', gap: spacing.md },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
