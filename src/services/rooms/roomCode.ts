export const ROOM_CODE_LENGTH = 6;

// The code alphabet omits 0, O, 1 and I, which are easily confused.
const NON_CODE_CHARACTERS = /[^A-HJ-NP-Z2-9]/g;
const CODE_IN_LINK = /\/JOIN\/([A-HJ-NP-Z2-9]{6})(?![A-Z0-9])/;

/**
 * Returns the code characters in `input`: typed text in any case and spacing, or pasted text that
 * contains a room link. The result is shorter than `ROOM_CODE_LENGTH` while the code is incomplete.
 */
export function parseRoomCode(input: string): string {
  // NFKC maps the full-width letters and digits of CJK keyboards to ASCII.
  const text = input.normalize('NFKC').toUpperCase();
  if (text.includes('://') || text.includes('/JOIN/')) {
    return CODE_IN_LINK.exec(text)?.[1] ?? '';
  }
  return text.replace(NON_CODE_CHARACTERS, '').slice(0, ROOM_CODE_LENGTH);
}

export function isCompleteRoomCode(code: string): boolean {
  return code.length === ROOM_CODE_LENGTH;
}
