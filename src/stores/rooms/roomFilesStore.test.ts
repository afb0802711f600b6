import { flushPromises } from '../../../test/audio/fakeDevice';
import { ApiError } from '../../api/ApiError';
import { uploadRoomFile } from '../../api/generated';
import { MAX_FILE_SIZE_BYTES } from '../../services/rooms/fileTransfer';
import { removeUpload, retryUpload, startUpload, useUploadStore } from './roomFilesStore';

jest.mock('../../api/generated');
jest.mock('../../services/feedback/toasts');

const FILE = {
  name: '안전 수칙.pdf',
  sizeBytes: 1_000,
  formPart: { uri: 'file:///cache/a', name: 'file', type: 'application/octet-stream' },
};

const uploadMock = uploadRoomFile as jest.Mock;
const getUploads = () => useUploadStore.getState().uploads;

/** Starts an upload that never finishes, and returns its request options. */
async function startEndlessUpload() {
  uploadMock.mockReturnValue(new Promise(() => {}));
  void startUpload('room', FILE);
  await flushPromises();
  return uploadMock.mock.calls[0][0];
}

beforeEach(() => {
  uploadMock.mockReset();
  getUploads().forEach(removeUpload);
});

describe('uploads', () => {
  it('reports progress', async () => {
    (await startEndlessUpload()).onUploadProgress({ progress: 0.4 });
    expect(getUploads()).toMatchObject([{ progress: 0.4 }]);
  });

  it('aborts the request on removal', async () => {
    const { signal } = await startEndlessUpload();
    removeUpload(getUploads()[0]);
    expect(signal.aborted).toBe(true);
  });

  it('refuses an oversized file without sending it', async () => {
    await startUpload('room', { ...FILE, sizeBytes: MAX_FILE_SIZE_BYTES + 1 });
    expect(getUploads()).toMatchObject([{ errorCode: 'file_too_large' }]);
    expect(uploadMock).not.toHaveBeenCalled();
  });

  it('keeps a failed upload until a retry succeeds', async () => {
    uploadMock.mockRejectedValueOnce(new ApiError('network'));
    await startUpload('room', FILE);
    await retryUpload(getUploads()[0]);
    expect(uploadMock).toHaveBeenCalledTimes(2);
    expect(getUploads()).toEqual([]);
  });
});
