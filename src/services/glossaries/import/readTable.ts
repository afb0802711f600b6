import type PapaParse from 'papaparse';

import { cleanText } from '../termDraft';
import { ImportError } from './ImportError';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** In order of preference when two fit equally well. */
const DELIMITERS = ['\t', ',', ';'];
const SAMPLE_ROW_COUNT = 100;
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

/** Decodes a file. Throws `ImportError` for any encoding other than UTF-8. */
export function decodeFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
}

/** Counts the sample rows that `delimiter` splits into the most common number of cells, two or more. */
function countConsistentRows(Papa: typeof PapaParse, text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
  const rowCountsByWidth = new Map<number, number>();
  for (const cells of data.filter((row) => row.length > 1)) {
    rowCountsByWidth.set(cells.length, (rowCountsByWidth.get(cells.length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountsByWidth.values());
}

/** Papa Parse's own guess is misled by title rows and by notes that contain another delimiter. */
function chooseDelimiter(Papa: typeof PapaParse, text: string): string {
  const rowCounts = DELIMITERS.map((delimiter) => countConsistentRows(Papa, text, delimiter));
  const bestRowCount = Math.max(...rowCounts);
  if (bestRowCount === 0) throw new ImportError('oneColumn');
  return DELIMITERS[rowCounts.indexOf(bestRowCount)];
}

/** Splits CSV or TSV into its non-empty rows of cleaned cells. */
export async function readTable(input: string): Promise<TableRow[]> {
  const { default: Papa } = await import('papaparse');
  if (input.trim() === '') throw new ImportError('empty');
  const text = input.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(Papa, text),
    newline: '\n',
  });

  // An unbalanced quote swallows the rows after it, so no later row can be trusted.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new ImportError('brokenQuote', (quoteError.row ?? 0) + 1);

  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => cleanText(cell).replace(FORMULA_ESCAPE, '')),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}
