import type { TextRange } from '../../utils/textSegments';
import { type ComparisonUnit, splitIntoUnits } from './comparisonUnits';
import { type DialectPhrase, DIALECT_LANGUAGES } from './dialects';

export interface MarkedText {
  text: string;
  differentRanges: TextRange[];
}

/** `standardForm`: the transcript is the standard wording, which transcribers often substitute. */
export type Closeness = 'same' | 'close' | 'standardForm' | 'different';

export interface SpeechComparison {
  /** From 0 (no common symbol) to 1 (identical symbols). */
  similarity: number;
  closeness: Closeness;
  expected: MarkedText;
  transcript: MarkedText;
}

const MIN_CLOSE_SIMILARITY = 0.7;

/** Returns the index pairs of a longest common subsequence of `left` and `right`. */
function alignSymbols(left: string[], right: string[]): [number, number][] {
  let previousRow: [number, number][][] = Array.from({ length: right.length + 1 }, () => []);
  left.forEach((leftSymbol, leftIndex) => {
    const row: [number, number][][] = [[]];
    right.forEach((rightSymbol, rightIndex) => {
      const withoutLeft = previousRow[rightIndex + 1] ?? [];
      const withoutRight = row[rightIndex] ?? [];
      if (leftSymbol === rightSymbol) {
        row.push([...(previousRow[rightIndex] ?? []), [leftIndex, rightIndex]]);
      } else {
        row.push(withoutLeft.length >= withoutRight.length ? withoutLeft : withoutRight);
      }
    });
    previousRow = row;
  });
  return previousRow.at(-1) ?? [];
}

function markUnits(units: ComparisonUnit[], matchedIndexes: number[]): MarkedText {
  const markedText: MarkedText = { text: '', differentRanges: [] };
  let symbolOffset = 0;
  for (const { text, symbols } of units) {
    const start = markedText.text.length;
    if (symbols.some((_, index) => !matchedIndexes.includes(symbolOffset + index))) {
      markedText.differentRanges.push({ start, end: start + text.length });
    }
    markedText.text += text;
    symbolOffset += symbols.length;
  }
  return markedText;
}

function compareUnits(expectedUnits: ComparisonUnit[], transcriptUnits: ComparisonUnit[]) {
  const expectedSymbols = expectedUnits.flatMap((unit) => unit.symbols);
  const transcriptSymbols = transcriptUnits.flatMap((unit) => unit.symbols);
  const matches = alignSymbols(expectedSymbols, transcriptSymbols);
  return {
    similarity: matches.length / Math.max(expectedSymbols.length, transcriptSymbols.length),
    expected: markUnits(
      expectedUnits,
      matches.map(([expectedIndex]) => expectedIndex),
    ),
    transcript: markUnits(
      transcriptUnits,
      matches.map(([, transcriptIndex]) => transcriptIndex),
    ),
  };
}

function getCloseness(similarity: number, standardSimilarity: number): Closeness {
  if (similarity === 1) return 'same';
  if (standardSimilarity === 1) return 'standardForm';
  return similarity >= MIN_CLOSE_SIMILARITY ? 'close' : 'different';
}

/** Compares the words of `transcript` with the closest spelling of `phrase`. Accent is not measured. */
export function compareSpeech(phrase: DialectPhrase, transcript: string): SpeechComparison {
  const splitText = (text: string) =>
    splitIntoUnits(text, DIALECT_LANGUAGES[phrase.dialect], phrase.readings);
  const compareText = (text: string) => compareUnits(splitText(text), splitText(transcript));

  const bestComparison = [phrase.dialectText, ...(phrase.alternativeSpellings ?? [])]
    .map(compareText)
    .reduce((best, candidate) => (candidate.similarity > best.similarity ? candidate : best));
  const standardSimilarity = compareText(phrase.standardText).similarity;
  return {
    ...bestComparison,
    closeness: getCloseness(bestComparison.similarity, standardSimilarity),
  };
}
