import { z } from 'zod';

import { RECORD_LIMITS, type Term } from '../sync/records';

export type TermLanguages = Pick<Term, 'sourceLang' | 'targetLang'>;

/** A term that belongs to no glossary yet. */
export type TermDraft = TermLanguages & Pick<Term, 'sourceText' | 'targetText' | 'note'>;

export type TermErrorCode =
  'missingSource' | 'missingTarget' | 'termTooLong' | 'noteTooLong' | 'sameLanguage' | 'duplicate';

export type TermErrors = Partial<Record<keyof TermDraft, TermErrorCode>>;

const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;
const INVISIBLE_CHARACTER = /[\u200b\ufeff]/g;

const termTextSchema = z.string().max(RECORD_LIMITS.termTextLength, 'termTooLong');
const termFieldsSchema = z.object({
  sourceText: termTextSchema.min(1, 'missingSource'),
  targetText: termTextSchema.min(1, 'missingTarget'),
  note: z.string().max(RECORD_LIMITS.termNoteLength, 'noteTooLong').nullable(),
});

/** Returns `text` as one trimmed line in NFC. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTER, '').replace(WHITESPACE_OR_CONTROL, ' ').trim();
}

export function cleanTermDraft({
  sourceLang,
  sourceText,
  targetLang,
  targetText,
  note,
}: TermDraft): TermDraft {
  return {
    sourceLang,
    sourceText: cleanText(sourceText),
    targetLang,
    targetText: cleanText(targetText),
    note: cleanText(note ?? '') || null,
  };
}

/** Terms with equal keys would compete for the same text, because matching ignores case. */
export function getTermKey({ sourceLang, targetLang, sourceText }: TermDraft): string {
  return `${sourceLang} ${targetLang} ${sourceText.toLowerCase()}`;
}

/** Validates a cleaned `draft` for the form and the importer. `takenKeys` come from `getTermKey`. */
export function findTermErrors(draft: TermDraft, takenKeys: ReadonlySet<string>): TermErrors {
  const issues = termFieldsSchema.safeParse(draft).error?.issues ?? [];
  const errors: TermErrors = Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
  if (draft.sourceLang === draft.targetLang) errors.targetLang = 'sameLanguage';
  if (takenKeys.has(getTermKey(draft))) errors.sourceText = 'duplicate';
  return errors;
}
