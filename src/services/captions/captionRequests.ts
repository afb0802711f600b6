import { translateText, type TranslationRequest } from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import { transcribeSamples } from '../audio/transcribeSamples';
import type { Caption } from './caption';

export async function transcribeSegment(samples: Int16Array, language: LanguageCode): Promise<string> {
  const { text } = await transcribeSamples(samples, { languages: [language] });
  return text.trim();
}

export async function translateCaption(
  caption: Caption,
  context: Caption[],
  request: Pick<TranslationRequest, 'targets' | 'terms' | 'roomId'>,
): Promise<Caption['translations']> {
  const { data } = await translateText({
    body: {
      ...request,
      text: caption.text,
      source: caption.sourceLang,
      context: context.map(({ sourceLang, text }) => ({ language: sourceLang, text })),
    },
  });
  return data.translations;
}
