import type { SetDocumentLanguage } from './types';

export const setDocumentLanguage: SetDocumentLanguage = (language) => {
  document.documentElement.lang = language;
};
