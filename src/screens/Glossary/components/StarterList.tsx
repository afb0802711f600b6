import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { colors } from '../../../constants/theme';
import { getStarterTerms, STARTER_IDS, type StarterId } from '../../../services/glossaries/starters';
import type { Glossary } from '../../../services/sync/records';
import { createGlossary } from '../../../stores/glossaryStore';

const STARTER_ICONS: Record<StarterId, { icon: IconName; iconColor: string }> = {
  shipyard: { icon: 'boat', iconColor: colors.blue },
  construction: { icon: 'hammer', iconColor: colors.amber },
  factory: { icon: 'cog', iconColor: colors.violet },
  farm: { icon: 'leaf', iconColor: colors.success },
};

/** Offers each starter whose name is not yet among `glossaries`. */
export function StarterList({ glossaries }: { glossaries: readonly Glossary[] }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const starters = STARTER_IDS.map((id) => ({
    id,
    name: t(`glossary.starters.${id}`),
    terms: getStarterTerms(id),
  })).filter((starter) => !glossaries.some(({ name }) => name === starter.name));
  if (starters.length === 0) return null;

  async function addStarter({ name, terms }: (typeof starters)[number]) {
    setIsAdding(true);
    await createGlossary(name, terms);
    setIsAdding(false);
  }

  return (
    <>
      <SectionLabel>{t('glossary.starters.title')}</SectionLabel>
      <AppText variant="secondary">{t('glossary.starters.notice')}</AppText>
      {starters.map((starter) => (
        <ListRow
          key={starter.id}
          {...STARTER_ICONS[starter.id]}
          title={starter.name}
          subtitle={t('glossary.termCount', { count: starter.terms.length })}
          control={
            <IconButton
              icon="add"
              accessibilityLabel={t('glossary.starters.add', { name: starter.name })}
              isDisabled={isAdding}
              onPress={() => void addStarter(starter)}
            />
          }
        />
      ))}
    </>
  );
}
