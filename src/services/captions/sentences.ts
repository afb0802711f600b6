import type { LanguageCode } from '../../constants/languages';

/**
 * A Latin terminator ends a sentence only before a space or the end, which excludes "3.5". An
 * ellipsis is how transcribers mark speech that was cut off, so it ends nothing.
 */
const SENTENCE_END = /(?:[^.]\.|[!?؟۔])["'”’»)]*(?=\s|$)|[。！？।॥။។][」』”’）]*/gu;
const ABBREVIATION = /(?:^|[\s.])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|vs|e\.g|i\.e)\.$/u;
const LANGUAGES_WITHOUT_SPACES: readonly LanguageCode[] = ['ja', 'zh'];

/** Splits `text` after its last finished sentence. Either part may be empty. */
export function splitFinishedSentences(text: string): { finished: string; unfinished: string } {
  const ends = [...text.matchAll(SENTENCE_END)].map((match) => match.index + match[0].length);
  const end = ends.findLast((index) => !ABBREVIATION.test(text.slice(0, index))) ?? 0;
  return { finished: text.slice(0, end), unfinished: text.slice(end).trim() };
}

export function joinSentenceParts(first: string, second: string, language: LanguageCode): string {
  const separator = LANGUAGES_WITHOUT_SPACES.includes(language) ? '' : ' ';
  return first.replace(/\s*(\.{3}|…)$/, '') + separator + second;
}
