import { z } from 'zod';

import boston from '../../assets/dialects/phrases/boston.json';
import chungcheong from '../../assets/dialects/phrases/chungcheong.json';
import gyeongsang from '../../assets/dialects/phrases/gyeongsang.json';
import hakata from '../../assets/dialects/phrases/hakata.json';
import jeju from '../../assets/dialects/phrases/jeju.json';
import jeolla from '../../assets/dialects/phrases/jeolla.json';
import kansai from '../../assets/dialects/phrases/kansai.json';
import newYork from '../../assets/dialects/phrases/newYork.json';
import southern from '../../assets/dialects/phrases/southern.json';
import tohoku from '../../assets/dialects/phrases/tohoku.json';
import type { Dialect, DialectPhrase } from './dialects';

const textSchema = z.string().min(1);

const phraseFileSchema = z.strictObject({
  authorship: z.literal('machine-written'),
  phrases: z.array(
    z.strictObject({
      meaningId: textSchema,
      standardText: textSchema,
      dialectText: textSchema,
      alternativeSpellings: z.array(textSchema).optional(),
      readings: z.record(textSchema, textSchema).optional(),
      audioUrl: z.url().optional(),
    }),
  ),
});

function parsePhrases(dialect: Dialect, phraseFile: unknown): DialectPhrase[] {
  const { phrases } = phraseFileSchema.parse(phraseFile);
  return phrases.map((phrase) => ({ ...phrase, dialect, id: `${dialect}.${phrase.meaningId}` }));
}

/** Import this module only from lazily loaded code, to keep the phrases out of the first bundle. */
export const DIALECT_PHRASES: Record<Dialect, DialectPhrase[]> = {
  gyeongsang: parsePhrases('gyeongsang', gyeongsang),
  jeolla: parsePhrases('jeolla', jeolla),
  chungcheong: parsePhrases('chungcheong', chungcheong),
  jeju: parsePhrases('jeju', jeju),
  southern: parsePhrases('southern', southern),
  newYork: parsePhrases('newYork', newYork),
  boston: parsePhrases('boston', boston),
  kansai: parsePhrases('kansai', kansai),
  hakata: parsePhrases('hakata', hakata),
  tohoku: parsePhrases('tohoku', tohoku),
};
