import { z } from 'zod';

import { LANGUAGE_CODES } from '../../constants/languages';

/** `own` is the phone's owner, at the bottom half; `facing` is the other person. */
const sideSchema = z.enum(['own', 'facing']);
const languageSchema = z.enum(LANGUAGE_CODES);

export const languagePairSchema = z.object({ own: languageSchema, facing: languageSchema });

const directionSchema = z.object({
  speaker: sideSchema,
  source: languageSchema,
  target: languageSchema,
});

const textRangesSchema = z.array(z.object({ start: z.number(), end: z.number() }));

export const turnSchema = z.object({
  id: z.string(),
  sequenceNumber: z.number(),
  /** `null` until the spoken language of a hands-free turn is detected. */
  direction: directionSchema.nullable(),
  status: z.enum(['pending', 'done', 'failed', 'stopped']),
  /** Set when `status` is `failed`. */
  errorCode: z.string().nullable(),
  /** The transcript or typed text; empty until transcribed. */
  text: z.string(),
  translation: z.string(),
  /** The glossary terms in `text` and in `translation`. */
  textTermRanges: textRangesSchema,
  translationTermRanges: textRangesSchema,
  hasNumberMismatch: z.boolean(),
  /** Synthesis or playback of `translation` failed, or its language has no voice. */
  isTextOnly: z.boolean(),
  /** The recorded audio is in memory, so the turn can be transcribed again. */
  hasAudio: z.boolean(),
  startedAt: z.string(),
  durationMs: z.number(),
});

export type Side = z.infer<typeof sideSchema>;
export type LanguagePair = z.infer<typeof languagePairSchema>;
export type Direction = z.infer<typeof directionSchema>;
export type Turn = z.infer<typeof turnSchema>;

export function getOppositeSide(side: Side): Side {
  return side === 'own' ? 'facing' : 'own';
}

export function getDirection(languages: LanguagePair, speaker: Side): Direction {
  return { speaker, source: languages[speaker], target: languages[getOppositeSide(speaker)] };
}

/** Audio and requests do not survive a restart: a pending turn can be retried only from its text. */
export function restoreTurns(storedTurns: Turn[]): Turn[] {
  return storedTurns.map((turn) => ({
    ...turn,
    hasAudio: false,
    status: turn.status === 'pending' ? 'stopped' : turn.status,
  }));
}
