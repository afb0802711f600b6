import type { TermDraft } from './termDraft';

/** Without it Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const HEADER = ['Source term', 'Target term', 'Note', 'Source language', 'Target language'];

/** Cells that a spreadsheet would run as a formula get a leading apostrophe, which import removes. */
export async function formatTermsCsv(terms: readonly TermDraft[]): Promise<string> {
  const { default: Papa } = await import('papaparse');
  const rows = terms.map((term) => [
    term.sourceText,
    term.targetText,
    term.note ?? '',
    term.sourceLang,
    term.targetLang,
  ]);
  // Quoting every cell keeps one with a semicolon whole where Excel splits on semicolons.
  return (
    BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: /^'*[=+\-@\t\r]/, quotes: true })
  );
}
