import { Platform, type TextStyle } from 'react-native';

import { getTextDirection, LANGUAGES, type LanguageCode } from '../constants/languages';

export type TextAlignment = 'start' | 'center' | 'end';

const isWeb = Platform.OS === 'web';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const NO_BREAK_SPACE = '\u00A0';
const LATIN_RUN = /[A-Za-z\d][A-Za-z\d \u00A0\u202F.,:/%°-]*[A-Za-z\d%°²³]/g;
const SEPARATOR_AFTER_LATIN = /([A-Za-z\d]) · /g;
const NUMBER_WITH_SUFFIX = /^\d.*[A-Za-z°-]/;

/** Returns the DOM attributes that set the direction and language on the web. */
export function getDirectionProps(language: LanguageCode): { dir?: 'ltr' | 'rtl'; lang?: string } {
  return isWeb ? { dir: getTextDirection(language), lang: language } : {};
}

/** Returns the style that sets the direction on phones; the web rejects `direction`. */
export function getDirectionStyle(language: LanguageCode): { direction?: 'ltr' | 'rtl' } {
  return isWeb ? {} : { direction: getTextDirection(language) };
}

export function getTextAlignmentStyle(language: LanguageCode, alignment: TextAlignment): TextStyle {
  const writingDirection = getTextDirection(language);
  if (alignment === 'center') return { writingDirection, textAlign: 'center' };
  // Phones swap 'left' and 'right' under a right-to-left `direction`; browsers do not.
  const isMirrored = isWeb && LANGUAGES[language].isRightToLeft;
  return { writingDirection, textAlign: (alignment === 'start') === isMirrored ? 'right' : 'left' };
}

/** Android takes a paragraph's direction from its first letter, which may be Latin. */
export function getDirectionPrefix(language: LanguageCode): string {
  return Platform.OS === 'android' && LANGUAGES[language].isRightToLeft ? RIGHT_TO_LEFT_MARK : '';
}

/** A line break between a number and its unit would put them at opposite edges of the text. */
function joinUnits(run: string): string {
  return run.replace(/(\d) (?=[A-Za-z°])/g, `$1${NO_BREAK_SPACE}`);
}

/** Without the mark, "Dock 3 · 2 …" forms one left-to-right run, which separates the 2 from its noun. */
function markSeparators(text: string): string {
  return text.replace(SEPARATOR_AFTER_LATIN, `$1${RIGHT_TO_LEFT_MARK} · `);
}

/** Isolates runs such as "3.5 mm" and "010-1234", whose parts right-to-left text would reverse. */
export function isolateNumericRuns(text: string): string {
  return markSeparators(text).replace(LATIN_RUN, (run) =>
    NUMBER_WITH_SUFFIX.test(run)
      ? `${LEFT_TO_RIGHT_ISOLATE}${joinUnits(run)}${POP_DIRECTIONAL_ISOLATE}`
      : run,
  );
}
