import type { LanguageCode } from '../../../constants/languages';
import { RECORD_LIMITS } from '../../sync/records';
import {
  findTermErrors,
  getTermKey,
  type TermDraft,
  type TermErrorCode,
  type TermLanguages,
} from '../termDraft';
import { normalizeLabel, type LanguageNames } from './languageNames';
import type { TableRow } from './readTable';
import { canBeWrittenIn } from './scriptCheck';
import { findTableLayout, type TableLayout } from './tableLayout';

export type RejectionReason =
  | TermErrorCode
  | 'aboveHeader'
  | 'unknownLanguage'
  | 'wrongLanguage'
  | 'lostCharacters'
  | 'spreadsheetError'
  | 'glossaryFull';

export interface RejectedRow extends TableRow {
  reason: RejectionReason;
}

export interface ImportPreview {
  terms: TermDraft[];
  rejectedRows: RejectedRow[];
  hasOwnLanguages: boolean;
}

export interface ImportOptions {
  /** The user's choice, for a table that names no languages. */
  languages: TermLanguages;
  languageNames: LanguageNames;
  existingTerms: readonly TermDraft[];
}

/** Excel writes "?" for each character that the chosen encoding lacks. */
const LOST_CHARACTERS = /^\?[? ]*$|\?\?|\p{L}\?\p{L}|\ufffd/u;
const SPREADSHEET_ERROR = /^#(NAME\?|N\/A|REF!|VALUE!|ERROR!|DIV\/0!)$/;

/** Returns null if the row names a language that the app does not have. */
function readTerm(
  { cells }: TableRow,
  { columns, languages }: TableLayout,
  languageNames: LanguageNames,
): TermDraft | null {
  function readCell(field: keyof TermDraft): string {
    const index = columns[field];
    return index === undefined ? '' : (cells[index] ?? '');
  }

  function readLanguage(field: keyof TermLanguages): LanguageCode | undefined {
    const name = readCell(field);
    return name === '' ? languages[field] : languageNames.get(normalizeLabel(name));
  }

  const sourceLang = readLanguage('sourceLang');
  const targetLang = readLanguage('targetLang');
  if (!sourceLang || !targetLang) return null;
  return {
    sourceLang,
    sourceText: readCell('sourceText'),
    targetLang,
    targetText: readCell('targetText'),
    note: readCell('note') || null,
  };
}

function findRejectionReason(term: TermDraft, takenKeys: ReadonlySet<string>): RejectionReason | undefined {
  const texts = [term.sourceText, term.targetText];
  if (texts.some((text) => LOST_CHARACTERS.test(text))) return 'lostCharacters';
  if (texts.some((text) => SPREADSHEET_ERROR.test(text))) return 'spreadsheetError';
  const [errorCode] = Object.values(findTermErrors(term, takenKeys));
  if (errorCode) return errorCode;
  const fitsLanguages =
    canBeWrittenIn(term.sourceText, term.sourceLang) && canBeWrittenIn(term.targetText, term.targetLang);
  return fitsLanguages ? undefined : 'wrongLanguage';
}

/** Sorts `rows` into importable terms and rejected rows. Only a header row is in neither. */
export function previewImport(
  rows: TableRow[],
  { languages, languageNames, existingTerms }: ImportOptions,
): ImportPreview {
  const layout = findTableLayout(rows, languages, languageNames);
  const headerText = layout.header?.cells.join('\t');
  const takenKeys = new Set(existingTerms.map(getTermKey));
  const capacity = RECORD_LIMITS.termsPerGlossary - existingTerms.length;
  const terms: TermDraft[] = [];
  const rejectedRows: RejectedRow[] = [];

  function acceptRow(row: TableRow): RejectionReason | undefined {
    if (layout.header && row.rowNumber < layout.header.rowNumber) return 'aboveHeader';
    const term = readTerm(row, layout, languageNames);
    if (!term) return 'unknownLanguage';
    const reason = findRejectionReason(term, takenKeys);
    if (reason) return reason;
    if (terms.length >= capacity) return 'glossaryFull';
    terms.push(term);
    takenKeys.add(getTermKey(term));
    return undefined;
  }

  for (const row of rows.filter(({ cells }) => cells.join('\t') !== headerText)) {
    const reason = acceptRow(row);
    if (reason) rejectedRows.push({ ...row, reason });
  }
  return { terms, rejectedRows, hasOwnLanguages: layout.hasOwnLanguages };
}
