import { lazy, Suspense } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadingState } from '../../../components/LoadingState';
import { colors, spacing } from '../../../constants/theme';
import type { Dialect } from '../../../services/dialects/dialects';
import { selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import { UtteranceRow } from './UtteranceRow';

const DialectPanel = lazy(async () => ({
  default: (await import('../../Dialects/components/DialectPanel')).DialectPanel,
}));

/** The dialect's phrase cards, above the newest line of the feed. */
export function DialectPractice({ dialect }: { dialect: Dialect }) {
  const newestUtterance = useRoomStore((state) => state.utterances.at(-1));
  const language = useRoomStore(selectOwnLanguage);
  return (
    <View style={styles.practice}>
      <ScrollView contentContainerStyle={styles.content}>
        <Suspense fallback={<LoadingState />}>
          <DialectPanel dialect={dialect} />
        </Suspense>
      </ScrollView>
      {newestUtterance && (
        <ScrollView tabIndex={0} style={styles.newestLine} contentContainerStyle={styles.newestLineContent}>
          <UtteranceRow utterance={newestUtterance} language={language} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  practice: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  newestLine: { flexGrow: 0, flexShrink: 0, maxHeight: '30%', borderTopWidth: 1, borderColor: colors.border },
  newestLineContent: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
