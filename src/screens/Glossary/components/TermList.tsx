import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { listStyles } from '../../../components/ListSeparator';
import { SearchField } from '../../../components/SearchField';
import { Toggle } from '../../../components/Toggle';
import { colors } from '../../../constants/theme';
import { useStagedRows } from '../../../hooks/useStagedRows';
import type { Glossary, Term } from '../../../services/sync/records';
import { updateGlossary } from '../../../stores/glossaryStore';
import { useTermSearch } from '../hooks/useTermSearch';
import { styles } from '../styles/GlossaryScreen.styles';
import { TermRow } from './TermRow';

interface TermListProps {
  glossary: Glossary;
  terms: readonly Term[];
  onEdit: (term: Term) => void;
}

/** Otherwise the list stays anchored to a row, and a new first row appears above the viewport. */
const POSITION_ANCHORING = { disabled: true };

/** Memoized, so that a keystroke in the search field does not render it. */
const ActiveToggle = memo(function ActiveToggle({ glossary }: { glossary: Glossary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.activeRow}>
      <AppText variant="label" color={colors.textSecondary} style={styles.activeLabel}>
        {t('glossary.useWhenInterpreting')}
      </AppText>
      <Toggle
        value={glossary.active}
        accessibilityLabel={t('glossary.useWhenInterpreting')}
        onValueChange={(active) => void updateGlossary(glossary, { active })}
      />
    </View>
  );
});

export function TermList({ glossary, terms, onEdit }: TermListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Term>>(null);
  const [query, setQuery] = useState('');
  const { matches, isFuzzy } = useTermSearch(terms, query);
  const stagedRows = useStagedRows(matches);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField value={query} onChangeText={changeQuery} placeholder={t('glossary.search')} />
        <ActiveToggle glossary={glossary} />
        {isFuzzy && matches.length > 0 && <AppText variant="secondary">{t('glossary.similarTerms')}</AppText>}
      </View>
      <FlashList
        ref={listRef}
        {...stagedRows}
        keyExtractor={(term) => term.id}
        renderItem={({ item }) => <TermRow term={item} onEdit={onEdit} />}
        ListEmptyComponent={<EmptyState icon="search" title={t('glossary.noMatches')} />}
        contentContainerStyle={listStyles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={POSITION_ANCHORING}
      />
    </>
  );
}
