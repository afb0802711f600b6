import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { colors } from '../../../constants/theme';
import { PlusBenefits } from './PlusBenefits';

/** What a member sees when the room has no capacity left. The host is never refused. */
export function RoomFullState({ canHostUpgrade = true }: { canHostUpgrade?: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessibilityRole="alert">
      <EmptyState
        icon="people"
        color={colors.amber}
        title={t('rooms.full.title')}
        message={t('rooms.full.message')}
      />
      {canHostUpgrade && <PlusBenefits feature="capacity" isHost={false} />}
    </View>
  );
}
