import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useSimultaneousStore } from '../../../stores/simultaneousStore';

/** The entry point on the Interpret tab. */
export function ListenLiveRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useSimultaneousStore((state) => state.captions.length > 0);

  return (
    <ListRow
      icon="radio-outline"
      iconColor={colors.violet}
      title={t('simultaneous.title')}
      subtitle={t(hasDraft ? 'simultaneous.unsaved' : 'simultaneous.subtitle')}
      onPress={() => navigation.navigate('Simultaneous')}
    />
  );
}
