import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { spacing } from '../../../constants/theme';
import { reconcileReminders, useRemindersStore } from '../../../stores/remindersStore';

/** Says why no reminder will come, and renders nothing while they work. */
export function ReminderStatus() {
  const { t } = useTranslation();
  const status = useRemindersStore((state) => state.status);
  if (status !== 'denied' && status !== 'failed') {
    return null;
  }
  return (
    <View style={styles.status}>
      {status === 'denied' ? (
        <PermissionDenied permission="notifications" isCompact />
      ) : (
        <Banner
          tone="warning"
          message={t('memories.reminders.failed')}
          action={{ label: t('common.retry'), onPress: reconcileReminders }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: spacing.md },
});
