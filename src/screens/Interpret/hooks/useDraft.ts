import { useRef } from 'react';

import { haptics } from '../../../services/feedback/haptics';
import { saveDraft, useInterpreterDraftStore } from '../../../stores/interpreterDraftStore';

export function useDraft() {
  // Selecting only this keeps a screen from rendering again with each sentence.
  const hasDraft = useInterpreterDraftStore((state) => state.turns.some((turn) => turn.text !== ''));
  const isSavingRef = useRef(false);

  async function saveAsNote(onSaved: (conversationId: string) => void): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    // The storage layer shows a failed write, and the draft is kept.
    const conversationId = await saveDraft().catch(() => null);
    isSavingRef.current = false;
    if (conversationId === null) return;
    haptics.confirmSuccess();
    onSaved(conversationId);
  }

  return { hasDraft, saveAsNote };
}
