import { useState } from 'react';

import { ImportError } from '../../../services/glossaries/import/ImportError';
import { loadLanguageNames, type LanguageNames } from '../../../services/glossaries/import/languageNames';
import { pickTableFile } from '../../../services/glossaries/import/pickTableFile';
import { readTable, type TableRow } from '../../../services/glossaries/import/readTable';

interface ImportSource {
  /** Undefined for pasted rows. */
  fileName?: string;
  rows: TableRow[];
  languageNames: LanguageNames;
}

/** Reads a chosen file or pasted text into rows, or into the error that explains why it cannot. */
export function useImportSource() {
  const [source, setSource] = useState<ImportSource | null>(null);
  const [error, setError] = useState<ImportError | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function readSource(getInput: () => Promise<{ name?: string; text: string } | null>) {
    setError(null);
    try {
      const input = await getInput();
      if (!input) return;
      setIsReading(true);
      const languageNames = await loadLanguageNames();
      setSource({ fileName: input.name, rows: await readTable(input.text), languageNames });
    } catch (cause) {
      setError(cause instanceof ImportError ? cause : new ImportError('unreadableFile'));
    } finally {
      setIsReading(false);
    }
  }

  return {
    source,
    error,
    isReading,
    readFile: () => readSource(pickTableFile),
    readText: (text: string) => readSource(async () => ({ text })),
    clearSource: () => setSource(null),
  };
}
