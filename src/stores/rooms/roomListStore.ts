import { create } from 'zustand';

import { getErrorCode } from '../../api/ApiError';
import * as api from '../../api/generated';
import { getCurrentUserId, registerUserStore } from '../userStores';
import { useRoomPreferencesStore } from './roomPreferencesStore';

interface RoomListState {
  /** Null until the first page has arrived. */
  rooms: api.RoomSummary[] | null;
  nextCursor: string | null;
  errorCode: string | null;
}

const initialState: RoomListState = { rooms: null, nextCursor: null, errorCode: null };

export const useRoomListStore = create(() => initialState);

registerUserStore({ reset: () => useRoomListStore.setState(initialState) });

async function loadPage(cursor: string | null): Promise<void> {
  const userId = getCurrentUserId();
  try {
    const { data: page } = await api.listRooms({ query: { cursor: cursor ?? undefined } });
    const { rooms, nextCursor } = useRoomListStore.getState();
    const isStale = userId !== getCurrentUserId() || (cursor !== null && cursor !== nextCursor);
    if (!isStale) {
      const earlierRooms = cursor === null ? [] : (rooms ?? []);
      useRoomListStore.setState({ ...page, rooms: [...earlierRooms, ...page.rooms], errorCode: null });
    }
  } catch (error) {
    useRoomListStore.setState({ errorCode: getErrorCode(error) });
  }
}

/** Never rejects: a failure sets `errorCode`. */
export function refreshRooms(): Promise<void> {
  return loadPage(null);
}

export async function loadMoreRooms(): Promise<void> {
  const { nextCursor } = useRoomListStore.getState();
  if (nextCursor !== null) {
    await loadPage(nextCursor);
  }
}

export async function previewRoom(code: string): Promise<api.RoomPreview> {
  return (await api.previewRoom({ body: { code } })).data;
}

/** Returns the room's id. */
export async function createRoom(body: api.RoomCreate): Promise<string> {
  useRoomPreferencesStore.setState({ displayName: body.displayName, language: body.language });
  return (await api.createRoom({ body })).data.id;
}

/** Returns the room's id. */
export async function joinRoom(body: api.RoomJoin): Promise<string> {
  useRoomPreferencesStore.setState({ displayName: body.displayName, language: body.language });
  return (await api.joinRoom({ body })).data.id;
}
