import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useProfileStore } from '../../../stores/profileStore';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useProfileStore((state) => state.profile?.plan === 'plus');
  return (
    <ListRow
      icon="star"
      iconColor={colors.amber}
      title={t('plus.plan')}
      subtitle={t(hasPlus ? 'plus.title' : 'plus.free')}
      onPress={() => navigation.navigate('Plus')}
    />
  );
}
