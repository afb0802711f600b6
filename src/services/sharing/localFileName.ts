/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_NAME_LENGTH = 63;
/** expo-file-system does not escape `[`, `]`, `^` and `|`, for which Android's `URI.create` throws. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]^]/g;

/** Keeps the end of a long name, because the extension selects the app that opens the file. */
export function toLocalFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_');
  const isTooLong = new TextEncoder().encode(safeName).length > 4 * MAX_NAME_LENGTH;
  return isTooLong ? [...safeName].slice(-MAX_NAME_LENGTH).join('') : safeName;
}
