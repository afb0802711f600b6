import type { TFunction } from 'i18next';

import type { LanguageCode } from '../../constants/languages';
import { formatDateTime, formatNumber, formatTime } from '../../i18n/formatting';
import type { Conversation, Utterance } from '../sync/records';
import { getLineText } from './transcript';

const MINUTE_MS = 60_000;
const NO_BREAK_SPACE = '\u00A0';

export function getNoteTitle(conversation: Conversation, t: TFunction): string {
  return conversation.title || t('notes.untitled');
}

/** "9:12 AM · 14 min · 8 turns", which wraps only between its parts. */
export function formatNoteDetails(conversation: Conversation, language: LanguageCode, t: TFunction): string {
  const minutes = Math.max(1, Math.round(conversation.durationMs / MINUTE_MS));
  return [
    formatTime(conversation.createdAt, language),
    t('notes.minutes', { minutes: formatNumber(minutes, language) }),
    t('notes.turnCount', { count: conversation.utteranceCount }),
  ]
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

/** Returns the whole note as plain text, with each translated line followed by its original. */
export function formatNoteText(
  conversation: Conversation,
  utterances: readonly Utterance[],
  language: LanguageCode,
  t: TFunction,
): string {
  const { summary, actionItems, createdAt } = conversation;
  const date = formatDateTime(createdAt, language, { year: 'numeric', month: 'long', day: 'numeric' });
  const sections = [
    [getNoteTitle(conversation, t), date],
    summary ? [t('notes.summary'), summary] : [],
    actionItems.length > 0 ? [t('notes.actionItems'), ...actionItems.map((item) => `- ${item}`)] : [],
    [t('notes.transcript'), ...utterances.map((utterance) => formatLine(utterance, language))],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatLine(utterance: Utterance, language: LanguageCode): string {
  const line = getLineText(utterance, language);
  const speaker = utterance.speakerName ? `${utterance.speakerName}: ` : '';
  const original = line.language === utterance.sourceLang ? '' : `\n  ${utterance.text}`;
  return `[${formatTime(utterance.startedAt, language)}] ${speaker}${line.text}${original}`;
}
