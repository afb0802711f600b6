import { z } from 'zod';

import { LANGUAGE_CODES, type LanguageCode } from '../../constants/languages';

export const captionSchema = z.object({
  /** The position in the session, from 0. An update of a caption has the same index. */
  index: z.number().int(),
  /** `gap` marks audio that was not captured or is no longer kept. */
  state: z.enum([
    'translating',
    'translated',
    'translationFailed',
    'transcribing',
    'transcriptionFailed',
    'gap',
  ]),
  /** False while the sentence may continue in the next segment. */
  isComplete: z.boolean(),
  sourceLang: z.enum(LANGUAGE_CODES),
  text: z.string(),
  translations: z.partialRecord(z.enum(LANGUAGE_CODES), z.string()),
  /** Milliseconds since the Unix epoch. */
  startedAt: z.number(),
  /** The recorded time before this caption, which excludes pauses. */
  offsetMs: z.number(),
  durationMs: z.number(),
});

export type Caption = z.infer<typeof captionSchema>;

export type CaptionOrigin = Pick<Caption, 'sourceLang' | 'startedAt' | 'offsetMs'>;

/** Returns whether the caption has its final text and translations. */
export function isCaptionFinal(caption: Caption): boolean {
  return caption.isComplete && caption.state === 'translated' && caption.text !== '';
}

/** Returns the translation of a caption that has one target language, or null before it arrives. */
export function getCaptionTranslation(caption: Caption): { language: LanguageCode; text: string } | null {
  const language = LANGUAGE_CODES.find((code) => code in caption.translations);
  return language ? { language, text: caption.translations[language] ?? '' } : null;
}

/** Omits segments without speech, and keeps only the first of consecutive gaps or failures. */
export function selectVisibleCaptions(captions: readonly Caption[]): Caption[] {
  return captions.filter((caption, index) => {
    if (caption.text !== '') return true;
    return caption.state !== 'translated' && caption.state !== captions[index - 1]?.state;
  });
}
