import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { InfoList } from '../../../components/InfoList';
import { colors } from '../../../constants/theme';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';

const PERMISSIONS = [
  { name: 'microphone', icon: 'mic', color: colors.primaryBright },
  { name: 'camera', icon: 'videocam', color: colors.blue },
  { name: 'notifications', icon: 'notifications', color: colors.pink },
] as const;

export function PermissionsHelp() {
  const { t } = useTranslation();
  const { permission, openSettings } = useMicrophonePermission();

  return (
    <>
      <AppText color={colors.textSecondary}>{t('settings.permissions.message')}</AppText>
      {permission === 'denied' && (
        <Banner tone="warning" icon="mic-off" message={t('components.permission.microphone.title')} />
      )}
      <InfoList
        items={PERMISSIONS.map(({ name, icon, color }) => ({
          icon,
          color,
          title: t(`settings.permissions.${name}Title`),
          message: t(`settings.permissions.${name}Message`),
        }))}
      />
      {openSettings ? (
        <Button
          variant="secondary"
          icon="settings-outline"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      ) : (
        <AppText variant="secondary">{t('settings.permissions.browserMessage')}</AppText>
      )}
    </>
  );
}
