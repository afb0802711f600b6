import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useGlossaries, useTermCount } from '../../../stores/glossaryStore';

/** The Interpret tab's entry to Terminology, which summarizes the active glossaries. */
export function TerminologyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glossaries = useGlossaries();
  const activeGlossaries = useMemo(() => glossaries?.filter(({ active }) => active) ?? [], [glossaries]);
  const termCount = useTermCount(activeGlossaries);

  function getSubtitle(): string {
    if (!termCount) return t('glossary.tagline');
    const summary = t('glossary.activeTermCount', { count: termCount });
    return activeGlossaries.length === 1 ? `${activeGlossaries[0].name} · ${summary}` : summary;
  }

  return (
    <ListRow
      icon="book"
      iconColor={colors.amber}
      title={t('glossary.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Glossaries')}
    />
  );
}
