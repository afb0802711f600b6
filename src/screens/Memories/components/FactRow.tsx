import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatDate } from '../../../i18n/formatting';
import type { Memory } from '../../../services/sync/records';

interface FactRowProps {
  memory: Memory;
  onPress: () => void;
}

export function FactRow({ memory: { text, source, createdAt }, onPress }: FactRowProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  if (source === 'manual') {
    return (
      <ListRow
        title={text}
        subtitle={t('memories.addedByYou')}
        icon="person"
        iconColor={colors.blue}
        onPress={onPress}
      />
    );
  }
  const subtitle = isToday(createdAt)
    ? t('memories.fromChatToday')
    : t('memories.fromChat', { date: formatDate(createdAt, language) });
  return <ListRow title={text} subtitle={subtitle} icon="sparkles" onPress={onPress} />;
}
