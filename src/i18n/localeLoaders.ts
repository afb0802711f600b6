import type { LanguageCode } from '../constants/languages';

type LocaleLoader = () => Promise<{ default: object }>;

/** English is the fallback and ships in the first bundle; every other locale loads on demand. */
export const localeLoaders: Record<Exclude<LanguageCode, 'en'>, LocaleLoader> = {
  ar: () => import('../locales/ar.json'),
  bn: () => import('../locales/bn.json'),
  de: () => import('../locales/de.json'),
  es: () => import('../locales/es.json'),
  fil: () => import('../locales/fil.json'),
  fr: () => import('../locales/fr.json'),
  hi: () => import('../locales/hi.json'),
  id: () => import('../locales/id.json'),
  ja: () => import('../locales/ja.json'),
  kk: () => import('../locales/kk.json'),
  km: () => import('../locales/km.json'),
  ko: () => import('../locales/ko.json'),
  lo: () => import('../locales/lo.json'),
  mn: () => import('../locales/mn.json'),
  my: () => import('../locales/my.json'),
  ne: () => import('../locales/ne.json'),
  ru: () => import('../locales/ru.json'),
  si: () => import('../locales/si.json'),
  th: () => import('../locales/th.json'),
  ur: () => import('../locales/ur.json'),
  uz: () => import('../locales/uz.json'),
  vi: () => import('../locales/vi.json'),
  zh: () => import('../locales/zh.json'),
};
