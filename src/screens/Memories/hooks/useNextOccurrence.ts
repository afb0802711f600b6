import { useEffect, useState } from 'react';

import { loadCalendars, SOLAR_CALENDAR } from '../../../services/reminders/calendars';
import type { EpochDay } from '../../../services/reminders/epochDays';
import { listOccurrences } from '../../../services/reminders/occurrences';
import type { MemoryDate } from '../../../services/sync/records';
import { useRemindersStore } from '../../../stores/remindersStore';

/** Returns undefined for an incomplete or past date, and while its calendar loads. */
export function useNextOccurrence(date: MemoryDate | null, recurring: boolean): EpochDay | undefined {
  const today = useRemindersStore((state) => state.today);
  const [calendars, setCalendars] = useState(SOLAR_CALENDAR);
  const calendarName = date?.calendar;

  useEffect(() => {
    if (calendarName) {
      loadCalendars([calendarName]).then(
        (loaded) => setCalendars((current) => ({ ...current, ...loaded })),
        // A browser that is offline cannot download the calendar, and shows no preview.
        () => undefined,
      );
    }
  }, [calendarName]);

  return date ? listOccurrences({ date, recurring }, today, calendars, 1).at(0) : undefined;
}
