import type { TermDraft, TermLanguages } from '../termDraft';
import { normalizeLabel, type LanguageNames } from './languageNames';
import type { TableRow } from './readTable';

type Columns = Partial<Record<keyof TermDraft, number>>;

export interface TableLayout {
  /** The index of each field's column. */
  columns: Columns;
  /** The languages of rows that name none. */
  languages: TermLanguages;
  header: TableRow | null;
  /** True when the table, not the user, determines the languages. */
  hasOwnLanguages: boolean;
}

const MAX_HEADER_OFFSET = 10;
const LETTER = /\p{L}/u;

const COLUMN_LABELS: Record<keyof TermDraft, string[]> = {
  sourceText: [
    'source',
    'source term',
    'source text',
    'term',
    'word',
    'original',
    '용어',
    '단어',
    '원어',
    '원문',
  ],
  targetText: [
    'target',
    'target term',
    'target text',
    'translation',
    'meaning',
    '번역',
    '번역어',
    '대역어',
    '뜻',
  ],
  note: ['note', 'notes', 'comment', 'comments', 'description', 'remarks', '비고', '메모', '설명'],
  sourceLang: ['source language', 'source lang', '원문 언어'],
  targetLang: ['target language', 'target lang', '번역 언어'],
};

function findLabeledColumns(labels: string[]): Columns {
  return Object.fromEntries(
    Object.entries(COLUMN_LABELS)
      .map(
        ([field, names]) =>
          [field, labels.findIndex((label) => names.map(normalizeLabel).includes(label))] as const,
      )
      .filter(([, index]) => index >= 0),
  );
}

/** Reads `row` as a header of field labels ("Term", "Translation") or of language names. */
function parseHeader(row: TableRow, chosen: TermLanguages, languageNames: LanguageNames): TableLayout | null {
  const labels = row.cells.map(normalizeLabel);
  const columns = findLabeledColumns(labels);
  if (columns.sourceText !== undefined && columns.targetText !== undefined) {
    const hasOwnLanguages = columns.sourceLang !== undefined && columns.targetLang !== undefined;
    return { columns, languages: chosen, header: row, hasOwnLanguages };
  }

  // "ID" heads a numbering column far more often than an Indonesian one.
  const columnLanguages = labels.map((label, index) =>
    label === 'id' && index === 0 ? undefined : languageNames.get(label),
  );
  const namedLanguages = [...new Set(columnLanguages)].filter((language) => language !== undefined);
  if (namedLanguages.length < 2) return null;

  const chosenLanguages = namedLanguages.filter(
    (language) => language === chosen.sourceLang || language === chosen.targetLang,
  );
  const [sourceLang, targetLang] = chosenLanguages.length === 2 ? chosenLanguages : namedLanguages;
  return {
    columns: {
      sourceText: columnLanguages.indexOf(sourceLang),
      targetText: columnLanguages.indexOf(targetLang),
      note: columns.note,
    },
    languages: { sourceLang, targetLang },
    header: row,
    hasOwnLanguages: namedLanguages.length === 2,
  };
}

/** Finds the first column that holds words, past an empty margin or row numbers. */
function findFirstTextColumn(rows: TableRow[]): number {
  const indexCounts: number[] = [];
  for (const { cells } of rows) {
    const index = Math.max(
      0,
      cells.findIndex((cell) => LETTER.test(cell)),
    );
    indexCounts[index] = (indexCounts[index] ?? 0) + 1;
  }
  return Math.max(
    0,
    indexCounts.findIndex((count) => count >= rows.length / 2),
  );
}

/** Uses the header among the first rows. Without one, the columns are term, translation and note. */
export function findTableLayout(
  rows: TableRow[],
  chosen: TermLanguages,
  languageNames: LanguageNames,
): TableLayout {
  for (const row of rows.slice(0, MAX_HEADER_OFFSET)) {
    const layout = parseHeader(row, chosen, languageNames);
    if (layout) return layout;
  }
  const firstColumn = findFirstTextColumn(rows);
  return {
    columns: { sourceText: firstColumn, targetText: firstColumn + 1, note: firstColumn + 2 },
    languages: chosen,
    header: null,
    hasOwnLanguages: false,
  };
}
