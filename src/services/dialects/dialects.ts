export const DIALECT_LANGUAGES = {
  gyeongsang: 'ko',
  jeolla: 'ko',
  chungcheong: 'ko',
  jeju: 'ko',
  southern: 'en',
  newYork: 'en',
  boston: 'en',
  kansai: 'ja',
  hakata: 'ja',
  tohoku: 'ja',
} as const;

export type Dialect = keyof typeof DIALECT_LANGUAGES;
export type DialectLanguage = (typeof DIALECT_LANGUAGES)[Dialect];

export const DIALECTS = Object.keys(DIALECT_LANGUAGES) as Dialect[];

export interface DialectPhrase {
  /** `<dialect>.<meaningId>` */
  id: string;
  dialect: Dialect;
  /** Key into the per-language meaning tables. */
  meaningId: string;
  standardText: string;
  dialectText: string;
  /** Other correct ways for a transcriber to write `dialectText`. */
  alternativeSpellings?: string[];
  /** Hiragana for each kanji that `dialectText` or its transcript can contain. */
  readings?: Record<string, string>;
  /** A recording by a regional speaker. Without one, `dialectText` is synthesized. */
  audioUrl?: string;
}

export function isDialect(value: unknown): value is Dialect {
  return DIALECTS.some((dialect) => dialect === value);
}
