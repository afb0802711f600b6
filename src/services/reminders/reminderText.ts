import { i18n } from '../../i18n/i18n';
import type { Memory } from '../sync/records';
import type { Reminder } from './schedule';
import type { ReminderNotification } from './types';

/** "Mom’s birthday is tomorrow" */
export function formatReminderTitle(memory: Memory, timing: Reminder['timing']): string {
  return i18n.t(`memories.reminders.${timing}`, { occasion: memory.text });
}

export function formatGreetingDraft(memory: Memory): string {
  return i18n.t('memories.reminders.draft', { occasion: memory.text });
}

export function createNotification({ id, memory, timing, timestamp }: Reminder): ReminderNotification {
  return {
    id,
    timestamp,
    title: formatReminderTitle(memory, timing),
    body: i18n.t('memories.reminders.body'),
    draft: formatGreetingDraft(memory),
  };
}
