import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getApiUrl } from '../../api/apiClient';
import { getErrorCode } from '../../api/ApiError';
import { deleteRoomFile, getRoomFile, listRoomFiles, type SharedFileResponse } from '../../api/generated';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showToast } from '../../services/feedback/toasts';
import { uploadFile } from '../../services/rooms/fileTransfer';
import { saveFile } from '../../services/rooms/saveFile';
import type { PickedFile } from '../../services/rooms/types';
import { registerUserStore } from '../userStores';

export interface Upload {
  id: string;
  roomId: string;
  file: PickedFile;
  progress: number;
  errorCode: string | null;
  abortController: AbortController;
}

/** Uploads continue while the files sheet or the room is closed. */
export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** Removes `upload`, and cancels it if it is still running. */
export function removeUpload({ id, abortController }: Upload): void {
  abortController.abort();
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
}

/** Never rejects: a failed upload stays listed with its `errorCode`. */
export async function startUpload(roomId: string, file: PickedFile): Promise<void> {
  const abortController = new AbortController();
  const upload: Upload = { id: randomUUID(), roomId, file, progress: 0, errorCode: null, abortController };
  useUploadStore.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
  try {
    await uploadFile(roomId, file, {
      signal: abortController.signal,
      onProgress: (progress) => updateUpload(upload.id, { progress }),
    });
    removeUpload(upload);
  } catch (error) {
    if (!abortController.signal.aborted) {
      updateUpload(upload.id, { errorCode: getErrorCode(error) });
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }
}

export function retryUpload(upload: Upload): Promise<void> {
  removeUpload(upload);
  return startUpload(upload.roomId, upload.file);
}

export async function loadFilePage(roomId: string, cursor?: string) {
  return (await listRoomFiles({ path: { room_id: roomId }, query: { cursor } })).data;
}

export async function downloadFile(file: SharedFileResponse, onProgress: (progress: number) => void) {
  // The listed URL may have expired.
  const { data } = await getRoomFile({ path: { room_id: file.roomId, file_id: file.id } });
  await saveFile({ url: getApiUrl(data.url), name: data.name, onProgress });
}

export async function deleteFile(file: SharedFileResponse): Promise<void> {
  await deleteRoomFile({ path: { room_id: file.roomId, file_id: file.id } });
}

registerUserStore({ reset: () => useUploadStore.getState().uploads.forEach(removeUpload) });
