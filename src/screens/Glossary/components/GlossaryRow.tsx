import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { colors } from '../../../constants/theme';
import type { Glossary } from '../../../services/sync/records';
import { updateGlossary, useTermCount } from '../../../stores/glossaryStore';

interface GlossaryRowProps {
  glossary: Glossary;
  onPress?: () => void;
}

export function GlossaryRow({ glossary, onPress }: GlossaryRowProps) {
  const { t } = useTranslation();
  const termCount = useTermCount(useMemo(() => [glossary], [glossary]));

  return (
    <ListRow
      icon="book"
      iconColor={glossary.active ? colors.amber : colors.textMuted}
      title={glossary.name}
      subtitle={termCount === undefined ? t('common.loading') : t('glossary.termCount', { count: termCount })}
      onPress={onPress}
      control={
        <Toggle
          value={glossary.active}
          accessibilityLabel={t('glossary.useGlossary', { name: glossary.name })}
          onValueChange={(active) => void updateGlossary(glossary, { active })}
        />
      }
    />
  );
}
