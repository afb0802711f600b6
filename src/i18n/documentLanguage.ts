import type { SetDocumentLanguage } from './types';

// Phones have no document; their screen readers follow the system language.
export const setDocumentLanguage: SetDocumentLanguage = () => undefined;
