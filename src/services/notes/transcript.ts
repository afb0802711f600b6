import type { LanguageCode } from '../../constants/languages';
import type { Utterance } from '../sync/records';

/** The server writes no summary for fewer utterances. */
export const MIN_SUMMARY_UTTERANCE_COUNT = 5;
const DEFAULT_TITLE_LENGTH = 48;

export type LocalizedText = { text: string; language: LanguageCode };

/** Returns the line in `language`, or the original while that translation is missing. */
export function getLineText(
  { text, sourceLang, translations }: Utterance,
  language: LanguageCode,
): LocalizedText {
  const translation = sourceLang === language ? undefined : translations[language];
  return translation ? { text: translation, language } : { text, language: sourceLang };
}

/** Returns the original of a translated line or, for a line shown as spoken, what the other side heard. */
export function getCounterpartText(
  utterance: Utterance,
  language: LanguageCode,
  otherLanguages: readonly LanguageCode[],
): LocalizedText | undefined {
  const shownLanguage = getLineText(utterance, language).language;
  return [utterance.sourceLang, ...otherLanguages]
    .map((candidate) => getLineText(utterance, candidate))
    .find((counterpart) => counterpart.language !== shownLanguage);
}

export function getTranscriptDurationMs(utterances: readonly Utterance[]): number {
  const first = utterances.at(0);
  const last = utterances.at(-1);
  return first && last
    ? Math.max(0, Date.parse(last.startedAt) + last.durationMs - Date.parse(first.startedAt))
    : 0;
}

export function createDefaultTitle(utterances: readonly Utterance[], language: LanguageCode): string {
  const first = utterances.at(0);
  const characters = [...(first ? getLineText(first, language).text.trim().replace(/\s+/g, ' ') : '')];
  if (characters.length <= DEFAULT_TITLE_LENGTH) {
    return characters.join('');
  }
  // Drops a word that the cut has split, in scripts that separate words.
  return `${characters
    .slice(0, DEFAULT_TITLE_LENGTH)
    .join('')
    .replace(/ \S{0,15}$/, '')}…`;
}
