const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/** Removes differences of case, character width and Latin diacritics, so "viet" matches "Việt". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase().replaceAll('đ', 'd').trim();
}
