import { getDocumentAsync } from 'expo-document-picker';

import { ApiError } from '../../api/ApiError';
import { uploadRoomFile } from '../../api/generated';
import { withSystemDialog } from '../feedback/systemDialog';
import type { PickedFile } from './types';

export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

/** Resolves to null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await withSystemDialog(() => getDocumentAsync({ base64: false }));
  if (!assets) {
    return null;
  }
  const [{ name, size = 0, uri, file }] = assets;
  return { name, sizeBytes: size, formPart: file ?? { uri, name: 'file', type: 'application/octet-stream' } };
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

export async function uploadFile(roomId: string, file: PickedFile, { signal, onProgress }: UploadOptions) {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError('file_too_large');
  }
  await uploadRoomFile({
    path: { room_id: roomId },
    query: { name: file.name },
    body: { file: file.formPart as Blob },
    // The generated serializer would turn React Native's file descriptor into a JSON string.
    bodySerializer() {
      const form = new FormData();
      form.append('file', file.formPart as Blob);
      return form;
    },
    // 25 MB takes minutes on a slow network; the user can cancel instead.
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
