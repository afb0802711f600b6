/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment {
  text: string;
  isInRange: boolean;
}

/** Splits `text` at the edges of `ranges`, which may be unordered, overlapping or out of bounds. */
export function splitTextByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push({ text: text.slice(offset, start), isInRange: false });
    segments.push({ text: text.slice(start, range.end), isInRange: true });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset), isInRange: false });
  return segments.filter((segment) => segment.text !== '');
}
