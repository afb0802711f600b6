export const CODE_LENGTH = 6;

/** The zero of each digit set that a keyboard of the supported languages can type. */
const ZERO_DIGITS = ['0', '٠', '۰', '०', '০', '๐', '໐', '၀', '០', '０'];

function toAsciiDigit(character: string): string {
  const values = ZERO_DIGITS.map((zero) => character.charCodeAt(0) - zero.charCodeAt(0));
  return String(values.find((value) => value >= 0 && value <= 9) ?? '');
}

/** Returns the first digits of typed or pasted `text`, in ASCII. */
export function extractCode(text: string): string {
  return [...text].map(toAsciiDigit).join('').slice(0, CODE_LENGTH);
}
