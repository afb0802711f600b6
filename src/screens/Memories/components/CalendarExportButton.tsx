import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { colors } from '../../../constants/theme';
import { createCalendarFile } from '../../../services/reminders/calendarFile';
import { sharing } from '../../../services/sharing/sharing';
import { useRemindersStore } from '../../../stores/remindersStore';
import { useRecords } from '../../../stores/syncStore';

export function CalendarExportButton() {
  const { t } = useTranslation();
  const memories = useRecords('memories') ?? [];

  function exportCalendar() {
    const { calendars, today } = useRemindersStore.getState();
    const text = createCalendarFile({ memories, calendars, today, now: Date.now() });
    void sharing.shareTextFile({ name: 'maju.ics', mimeType: 'text/calendar', text });
  }

  return (
    <Button
      label={t('memories.reminders.addToCalendar')}
      icon="calendar-outline"
      variant="secondary"
      size="small"
      color={colors.pink}
      onPress={exportCalendar}
    />
  );
}
