import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncIndicator } from '../../components/SyncIndicator';
import { colors } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { createGlossary, useGlossaries } from '../../stores/glossaryStore';
import { GlossaryNameSheet } from './components/GlossaryNameSheet';
import { GlossaryRow } from './components/GlossaryRow';
import { StarterList } from './components/StarterList';

export function GlossariesScreen({ navigation }: RootScreenProps<'Glossaries'>) {
  const { t } = useTranslation();
  const glossaries = useGlossaries();
  const [isCreating, setIsCreating] = useState(false);

  async function createAndOpenGlossary(name: string): Promise<boolean> {
    const glossary = await createGlossary(name);
    if (glossary) navigation.navigate('Glossary', { glossaryId: glossary.id });
    return glossary !== null;
  }

  const actions = (
    <>
      <SyncIndicator />
      <IconButton
        icon="add"
        accessibilityLabel={t('glossary.newGlossary')}
        onPress={() => setIsCreating(true)}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('glossary.title')} onBack={navigation.goBack} actions={actions} />}
    >
      {!glossaries && <LoadingState />}
      {glossaries?.length === 0 && (
        <EmptyState
          icon="book"
          color={colors.amber}
          title={t('glossary.emptyTitle')}
          message={t('glossary.explanation')}
          action={{ label: t('glossary.createGlossary'), icon: 'add', onPress: () => setIsCreating(true) }}
        />
      )}
      {!!glossaries?.length && <AppText variant="secondary">{t('glossary.explanation')}</AppText>}
      {glossaries?.map((glossary) => (
        <GlossaryRow
          key={glossary.id}
          glossary={glossary}
          onPress={() => navigation.navigate('Glossary', { glossaryId: glossary.id })}
        />
      ))}
      {glossaries && <StarterList glossaries={glossaries} />}
      <GlossaryNameSheet
        isVisible={isCreating}
        title={t('glossary.newGlossary')}
        submitLabel={t('common.create')}
        onSubmit={createAndOpenGlossary}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
