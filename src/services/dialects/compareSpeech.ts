import { type ComparisonUnit, splitIntoUnits } from './comparisonUnits';
import { type DialectPhrase, DIALECT_LANGUAGES } from './dialects';

export interface MarkedSegment {
  text: string;
  isDifferent: boolean;
}

/** `standardForm`: the transcript is the standard wording, which transcribers often substitute. */
export type Closeness = 'same' | 'close' | 'standardForm' | 'different';

export interface SpeechComparison {
  /** From 0 (no common symbol) to 1 (identical symbols). */
  similarity: number;
  closeness: Closeness;
  expectedSegments: MarkedSegment[];
  transcriptSegments: MarkedSegment[];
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

function markUnits(units: ComparisonUnit[], matchedIndexes: number[]): MarkedSegment[] {
  const segments: MarkedSegment[] = [];
  let symbolOffset = 0;
  for (const { text, symbols } of units) {
    const isDifferent = symbols.some((_, index) => !matchedIndexes.includes(symbolOffset + index));
    symbolOffset += symbols.length;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isDifferent === isDifferent) {
      lastSegment.text += text;
    } else {
      segments.push({ text, isDifferent });
    }
  }
  return segments;
}

function compareUnits(expectedUnits: ComparisonUnit[], transcriptUnits: ComparisonUnit[]) {
  const expectedSymbols = expectedUnits.flatMap((unit) => unit.symbols);
  const transcriptSymbols = transcriptUnits.flatMap((unit) => unit.symbols);
  const matches = alignSymbols(expectedSymbols, transcriptSymbols);
  return {
    similarity: matches.length / Math.max(expectedSymbols.length, transcriptSymbols.length),
    expectedSegments: markUnits(
      expectedUnits,
      matches.map(([expectedIndex]) => expectedIndex),
    ),
    transcriptSegments: markUnits(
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
