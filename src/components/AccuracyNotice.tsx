import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { InfoList } from './InfoList';

/** The limits of machine translation, shown in onboarding and in Settings. */
export function AccuracyNotice() {
  const { t } = useTranslation();
  return (
    <InfoList
      items={[
        {
          icon: 'briefcase',
          color: colors.amber,
          title: t('accuracy.professionalTitle'),
          message: t('accuracy.professionalMessage'),
        },
        {
          icon: 'checkmark-done',
          color: colors.primaryBright,
          title: t('accuracy.numbersTitle'),
          message: t('accuracy.numbersMessage'),
        },
        {
          icon: 'mic',
          color: colors.violet,
          title: t('accuracy.speechTitle'),
          message: t('accuracy.speechMessage'),
        },
      ]}
    />
  );
}
