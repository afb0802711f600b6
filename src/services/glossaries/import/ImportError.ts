export type ImportErrorCode =
  'notUtf8' | 'tooLarge' | 'unreadableFile' | 'oneColumn' | 'brokenQuote' | 'empty';

/** The input as a whole is unusable. A single bad row is a `RejectedRow` instead. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Term import failed with code ${code}.`);
  }
}
