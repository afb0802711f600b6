import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { colors } from '../../../constants/theme';
import type { Glossary, Term } from '../../../services/sync/records';
import { useGlossaries, useTerms } from '../../../stores/glossaryStore';

export interface LoadedGlossary {
  glossary: Glossary;
  terms: readonly Term[];
}

interface GlossaryLoaderProps {
  glossaryId: string;
  children: (loadedGlossary: LoadedGlossary) => ReactNode;
}

/** Shows a screen of its own while the glossary loads, and once it has been deleted. */
export function GlossaryLoader({ glossaryId, children }: GlossaryLoaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glossaries = useGlossaries();
  const terms = useTerms(glossaryId);
  const glossary = glossaries?.find(({ id }) => id === glossaryId);
  if (glossary && terms) return children({ glossary, terms });

  return (
    <Screen header={<ScreenHeader title={glossary?.name} onBack={navigation.goBack} />}>
      {glossaries && !glossary ? (
        <EmptyState icon="book" color={colors.amber} title={t('glossary.notFound')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
