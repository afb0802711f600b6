import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { spacing } from '../../../constants/theme';
import { formatGreetingDraft, formatReminderTitle } from '../../../services/reminders/reminderText';
import { useDateOccurrences } from '../../../stores/remindersStore';
import { OCCASION_STYLES } from './occasionStyles';

/** More banners would leave no room for the chat; the Memories screen lists every date. */
const MAX_BANNER_COUNT = 3;

interface DateBannerProps {
  onWrite: (draft: string) => void;
}

/** Today's and tomorrow's dates. It renders nothing on other days. */
export function DateBanner({ onWrite }: DateBannerProps) {
  const { t } = useTranslation();
  const occurrences = useDateOccurrences().filter(({ daysUntil }) => daysUntil === 0 || daysUntil === 1);
  if (occurrences.length === 0) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {occurrences.slice(0, MAX_BANNER_COUNT).map(({ memory, daysUntil }) => (
        <Banner
          key={memory.id}
          tone="date"
          icon={OCCASION_STYLES[memory.occasion].icon}
          message={formatReminderTitle(memory, daysUntil === 0 ? 'today' : 'tomorrow')}
          action={{
            label: t('memories.reminders.write'),
            onPress: () => onWrite(formatGreetingDraft(memory)),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
