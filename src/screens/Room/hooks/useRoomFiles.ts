import { useCallback, useEffect, useState } from 'react';

import { getErrorCode } from '../../../api/ApiError';
import type { SharedFilePage } from '../../../api/generated';
import { loadFilePage } from '../../../stores/rooms/roomFilesStore';

/** Lists a room's files, and again whenever `fileCount` changes. */
export function useRoomFiles(roomId: string, fileCount: number) {
  const [page, setPage] = useState<SharedFilePage | null>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadFilePage(roomId).then(
      (firstPage) => isCurrent && setPage(firstPage),
      (error) => isCurrent && setErrorCode(getErrorCode(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [roomId, fileCount, attemptCount]);

  const retryLoading = useCallback(() => {
    setErrorCode(null);
    setAttemptCount((count) => count + 1);
  }, []);

  async function loadMoreFiles(): Promise<void> {
    if (page?.nextCursor) {
      const nextPage = await loadFilePage(roomId, page.nextCursor);
      setPage({ ...nextPage, files: [...page.files, ...nextPage.files] });
    }
  }

  return { files: page?.files, hasMoreFiles: !!page?.nextCursor, errorCode, retryLoading, loadMoreFiles };
}
