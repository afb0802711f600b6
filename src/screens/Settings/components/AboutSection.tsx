import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccuracyNotice } from '../../../components/AccuracyNotice';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { PermissionsHelp } from './PermissionsHelp';
import { SettingsGroup } from './SettingsGroup';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'permissions' | 'accuracy' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t('settings.aboutSection')}>
        <ListRow
          variant="plain"
          icon="key"
          iconColor={colors.blue}
          title={t('settings.permissions.title')}
          onPress={() => setOpenSheet('permissions')}
        />
        <ListRow
          variant="plain"
          icon="alert-circle"
          iconColor={colors.amber}
          title={t('accuracy.title')}
          onPress={() => setOpenSheet('accuracy')}
        />
        <ListRow
          variant="plain"
          icon="code-slash"
          iconColor={colors.pink}
          title={t('settings.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
      <Sheet
        isVisible={openSheet === 'permissions'}
        onClose={closeSheet}
        title={t('settings.permissions.title')}
      >
        <PermissionsHelp />
      </Sheet>
      <Sheet isVisible={openSheet === 'accuracy'} onClose={closeSheet} title={t('accuracy.title')}>
        <AppText color={colors.textSecondary}>{t('accuracy.message')}</AppText>
        <AccuracyNotice />
      </Sheet>
    </>
  );
}
