import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { LanguageCode } from '../../../constants/languages';
import { colors, getTint, gradients, radii, spacing, withOpacity } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatDateTime, formatNumber } from '../../../i18n/formatting';
import { getLocalDay, toUtcDate } from '../../../services/reminders/epochDays';
import { formatEpochDay, formatMemoryDate } from '../../../services/reminders/formatMemoryDate';
import { notifications } from '../../../services/reminders/notifications';
import type { DateOccurrence } from '../../../services/reminders/occurrences';
import { useRemindersStore } from '../../../stores/remindersStore';
import { OCCASION_STYLES } from './occasionStyles';

interface DateCardProps {
  occurrence: DateOccurrence;
  onPress: () => void;
}

export function DateRow({ occurrence, onPress }: DateCardProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  return (
    <ListRow
      title={occurrence.memory.text}
      subtitle={describeOccurrence(occurrence, language, t)}
      testID="date"
      leading={<DateTile occurrence={occurrence} />}
      onPress={onPress}
    />
  );
}

export function NextDateCard({ occurrence, onPress }: DateCardProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const reminderText = useReminderText(occurrence);
  const { icon, color } = OCCASION_STYLES[occurrence.memory.occasion];
  return (
    <Card
      gradient={gradients.date}
      borderColor={withOpacity(colors.pink, 0.45)}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <DateTile occurrence={occurrence} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {occurrence.memory.text}
          </AppText>
          <AppText variant="secondary">{describeOccurrence(occurrence, language, t)}</AppText>
        </View>
        <Icon name={icon} size={26} color={color} />
      </View>
      {reminderText && (
        <View style={styles.reminder}>
          <Icon name="notifications" size={16} color={colors.textMuted} />
          <AppText variant="secondary" style={styles.text}>
            {reminderText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function DateTile({ occurrence: { memory, day, daysUntil } }: { occurrence: DateOccurrence }) {
  const language = useSurroundingLanguage();
  const color = daysUntil < 0 ? colors.textMuted : OCCASION_STYLES[memory.occasion].color;
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <AppText variant="overline" color={color} align="center" style={styles.month}>
        {formatEpochDay(day, language, { month: 'short' })}
      </AppText>
      <AppText variant="title" color={color} align="center">
        {formatNumber(toUtcDate(day).getUTCDate(), language)}
      </AppText>
    </View>
  );
}

/** Names only the reminders of `occurrence` that the system has accepted. */
function useReminderText({ memory, day }: DateOccurrence): string | undefined {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const { reminders, timeZone } = useRemindersStore();
  if (!notifications.isSupported) {
    return t('memories.reminders.calendarHint');
  }
  const timestamps = reminders
    .filter(
      (reminder) => reminder.memory.id === memory.id && getLocalDay(reminder.timestamp, timeZone) <= day,
    )
    .map(({ timestamp }) => timestamp);
  if (timestamps.length === 0) {
    return undefined;
  }
  const time = formatDateTime(timestamps[0], language, { hour: 'numeric', minute: '2-digit', timeZone });
  const [firstDate, secondDate] = timestamps.map((timestamp) =>
    formatEpochDay(getLocalDay(timestamp, timeZone), language),
  );
  return secondDate
    ? t('memories.reminders.scheduledTwice', { firstDate, secondDate, time })
    : t('memories.reminders.scheduledOnce', { date: firstDate, time });
}

/** "In 41 days · Every year" and, on a second line, "Lunar 1/15" */
function describeOccurrence(
  { memory, daysUntil }: DateOccurrence,
  language: LanguageCode,
  t: TFunction,
): string {
  const countdown = formatCountdown(daysUntil, t);
  const timing = memory.recurring ? `${countdown} · ${t('memories.everyYear')}` : countdown;
  return memory.date.calendar === 'solar' ? timing : `${timing}\n${formatMemoryDate(memory.date, language)}`;
}

function formatCountdown(daysUntil: number, t: TFunction): string {
  if (daysUntil < 0) {
    return t('memories.passed');
  }
  if (daysUntil <= 1) {
    return t(daysUntil === 0 ? 'common.today' : 'common.tomorrow');
  }
  return t('memories.inDays', { count: daysUntil });
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: {
    minWidth: 54,
    minHeight: 56,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  month: { textTransform: 'uppercase' },
});
