import { useCallback, useRef, useState } from 'react';

import { getErrorCode } from '../../../api/ApiError';
import type { RoomPreview } from '../../../api/generated';
import { isCompleteRoomCode, parseRoomCode } from '../../../services/rooms/roomCode';
import { previewRoom } from '../../../stores/rooms/roomListStore';

interface CodeLookup {
  code: string;
  preview?: RoomPreview;
  errorCode?: string;
}

/** Looks the room up as soon as the typed, pasted or linked code is complete. */
export function useCodeLookup() {
  const [lookup, setLookup] = useState<CodeLookup>({ code: '' });
  const latestLookup = useRef(lookup);

  const enterCode = useCallback(async (input: string) => {
    const code = parseRoomCode(input);
    const pendingLookup = { code };
    latestLookup.current = pendingLookup;
    setLookup(pendingLookup);
    if (isCompleteRoomCode(code)) {
      const result = await previewRoom(code).then(
        (preview) => ({ preview }),
        (error) => ({ errorCode: getErrorCode(error) }),
      );
      if (latestLookup.current === pendingLookup) {
        setLookup({ code, ...result });
      }
    }
  }, []);

  const isLoading = isCompleteRoomCode(lookup.code) && !lookup.preview && !lookup.errorCode;
  return { ...lookup, isLoading, enterCode };
}
