import type { LanguageCode } from './languages';

/** Metro ships each SVG as an asset file, outside the JavaScript bundle. */
export const FLAG_ASSETS: Record<LanguageCode, number> = {
  ko: require('flag-icons/flags/1x1/kr.svg'),
  en: require('flag-icons/flags/1x1/us.svg'),
  ja: require('flag-icons/flags/1x1/jp.svg'),
  zh: require('flag-icons/flags/1x1/cn.svg'),
  vi: require('flag-icons/flags/1x1/vn.svg'),
  fil: require('flag-icons/flags/1x1/ph.svg'),
  th: require('flag-icons/flags/1x1/th.svg'),
  id: require('flag-icons/flags/1x1/id.svg'),
  my: require('flag-icons/flags/1x1/mm.svg'),
  km: require('flag-icons/flags/1x1/kh.svg'),
  lo: require('flag-icons/flags/1x1/la.svg'),
  ne: require('flag-icons/flags/1x1/np.svg'),
  bn: require('flag-icons/flags/1x1/bd.svg'),
  si: require('flag-icons/flags/1x1/lk.svg'),
  hi: require('flag-icons/flags/1x1/in.svg'),
  ur: require('flag-icons/flags/1x1/pk.svg'),
  uz: require('flag-icons/flags/1x1/uz.svg'),
  kk: require('flag-icons/flags/1x1/kz.svg'),
  mn: require('flag-icons/flags/1x1/mn.svg'),
  ru: require('flag-icons/flags/1x1/ru.svg'),
  ar: require('flag-icons/flags/1x1/sa.svg'),
  fr: require('flag-icons/flags/1x1/fr.svg'),
  de: require('flag-icons/flags/1x1/de.svg'),
  es: require('flag-icons/flags/1x1/es.svg'),
};
