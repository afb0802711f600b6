import englishMeanings from '../../assets/dialects/meanings/en.json';
import type { LanguageCode } from '../../constants/languages';

/** Maps a phrase's `meaningId` to its meaning in one language. */
export type Meanings = Record<string, string>;

const meaningLoaders: Record<LanguageCode, () => Promise<{ default: Meanings }>> = {
  en: async () => ({ default: englishMeanings }),
  ar: () => import('../../assets/dialects/meanings/ar.json'),
  bn: () => import('../../assets/dialects/meanings/bn.json'),
  de: () => import('../../assets/dialects/meanings/de.json'),
  es: () => import('../../assets/dialects/meanings/es.json'),
  fil: () => import('../../assets/dialects/meanings/fil.json'),
  fr: () => import('../../assets/dialects/meanings/fr.json'),
  hi: () => import('../../assets/dialects/meanings/hi.json'),
  id: () => import('../../assets/dialects/meanings/id.json'),
  ja: () => import('../../assets/dialects/meanings/ja.json'),
  kk: () => import('../../assets/dialects/meanings/kk.json'),
  km: () => import('../../assets/dialects/meanings/km.json'),
  ko: () => import('../../assets/dialects/meanings/ko.json'),
  lo: () => import('../../assets/dialects/meanings/lo.json'),
  mn: () => import('../../assets/dialects/meanings/mn.json'),
  my: () => import('../../assets/dialects/meanings/my.json'),
  ne: () => import('../../assets/dialects/meanings/ne.json'),
  ru: () => import('../../assets/dialects/meanings/ru.json'),
  si: () => import('../../assets/dialects/meanings/si.json'),
  th: () => import('../../assets/dialects/meanings/th.json'),
  ur: () => import('../../assets/dialects/meanings/ur.json'),
  uz: () => import('../../assets/dialects/meanings/uz.json'),
  vi: () => import('../../assets/dialects/meanings/vi.json'),
  zh: () => import('../../assets/dialects/meanings/zh.json'),
};

export const FALLBACK_MEANINGS: Meanings = englishMeanings;

export async function loadMeanings(language: LanguageCode): Promise<Meanings> {
  return (await meaningLoaders[language]()).default;
}
