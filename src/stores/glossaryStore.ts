import { useEffect, useMemo } from 'react';

import { i18n } from '../i18n/i18n';
import { showToast } from '../services/feedback/toasts';
import type { TermDraft } from '../services/glossaries/termDraft';
import type { Glossary, Term } from '../services/sync/records';
import {
  createRecords,
  deleteRecords,
  loadRecords,
  selectRecords,
  updateRecord,
  useRecords,
  useSyncStore,
} from './syncStore';

function compareStrings(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

function compareSourceTexts(first: TermDraft, second: TermDraft): number {
  return compareStrings(first.sourceText, second.sourceText);
}

/** Groups by `createdAt` first: an import's terms share it, and comparing equal strings is the slow case. */
function sortTerms(terms: readonly Term[]): Term[] {
  const groups = new Map<string, Term[]>();
  for (const term of terms) {
    const group = groups.get(term.createdAt);
    if (group) group.push(term);
    else groups.set(term.createdAt, [term]);
  }
  return [...groups]
    .sort(([firstTime], [secondTime]) => compareStrings(secondTime, firstTime))
    .flatMap(([, group]) => group.sort(compareSourceTexts));
}

/** Returns the glossaries, oldest first, or undefined while they load. */
export function useGlossaries(): Glossary[] | undefined {
  const glossaries = useRecords('glossaries');
  return useMemo(
    () => glossaries?.slice().sort((first, second) => compareStrings(first.createdAt, second.createdAt)),
    [glossaries],
  );
}

/** Returns a glossary's terms, newest first and each import by source text, or undefined while they load. */
export function useTerms(glossaryId: string): Term[] | undefined {
  const terms = useRecords('terms', glossaryId);
  return useMemo(() => terms && sortTerms(terms), [terms]);
}

/** Returns the number of terms in `glossaries`, or undefined while any of them loads. */
export function useTermCount(glossaries: readonly Glossary[]): number | undefined {
  useEffect(() => {
    // A rejection means that the user signed out, which unmounts the caller.
    glossaries.forEach(({ id }) => loadRecords('terms', id).catch(() => undefined));
  }, [glossaries]);

  return useSyncStore((state) => {
    const counts = glossaries.map(({ id }) => selectRecords(state, 'terms', id)?.length);
    return counts.every((count) => count !== undefined)
      ? counts.reduce((sum, count) => sum + count, 0)
      : undefined;
  });
}

/** Resolves to whether `write` succeeded. Device storage has already shown a failure to the user. */
async function attemptWrite(write: () => Promise<unknown>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    return false;
  }
}

async function insertTerms(glossaryId: string, drafts: readonly TermDraft[]): Promise<void> {
  await createRecords(
    'terms',
    drafts.map((draft) => ({ ...draft, glossaryId })),
  );
}

async function insertGlossary(
  fields: Pick<Glossary, 'name' | 'active'>,
  drafts: readonly TermDraft[],
): Promise<Glossary> {
  const [glossary] = await createRecords('glossaries', [fields]);
  if (drafts.length > 0) await insertTerms(glossary.id, drafts);
  return glossary;
}

function offerUndo(name: string, restore: () => Promise<unknown>): void {
  showToast({
    message: i18n.t('glossary.deleted', { name }),
    action: { label: i18n.t('common.undo'), onPress: () => void attemptWrite(restore) },
  });
}

/** Creates an active glossary. Resolves to null if the device could not store it. */
export function createGlossary(name: string, drafts: readonly TermDraft[] = []): Promise<Glossary | null> {
  return insertGlossary({ name, active: true }, drafts).catch(() => null);
}

export function updateGlossary(
  glossary: Glossary,
  fields: Partial<Pick<Glossary, 'name' | 'active'>>,
): Promise<boolean> {
  return attemptWrite(() => updateRecord('glossaries', glossary, fields));
}

export function deleteGlossary(glossary: Glossary): Promise<boolean> {
  return attemptWrite(async () => {
    const terms = await loadRecords('terms', glossary.id);
    await deleteRecords('glossaries', [glossary]);
    offerUndo(glossary.name, () => insertGlossary(glossary, terms));
  });
}

export function addTerms(glossaryId: string, drafts: readonly TermDraft[]): Promise<boolean> {
  // Terms that are stored in display order take `sortTerms` one pass whenever the glossary opens.
  return attemptWrite(() => insertTerms(glossaryId, [...drafts].sort(compareSourceTexts)));
}

export function updateTerm(term: Term, draft: TermDraft): Promise<boolean> {
  return attemptWrite(() => updateRecord('terms', term, draft));
}

export function deleteTerm(term: Term): Promise<boolean> {
  return attemptWrite(async () => {
    await deleteRecords('terms', [term]);
    offerUndo(term.sourceText, () => insertTerms(term.glossaryId, [term]));
  });
}
