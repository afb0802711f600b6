/** Declares the interface language to the browser, for screen readers and font selection. */
export type SetDocumentLanguage = (language: string) => void;
