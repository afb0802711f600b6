import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { withSystemDialog } from '../feedback/systemDialog';
import { toLocalFileName } from '../sharing/localFileName';
import type { SaveFile } from './types';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'room-files');
}

export const saveFile: SaveFile = async ({ url, name, onProgress }) => {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, toLocalFileName(name)), {
    idempotent: true,
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
  await withSystemDialog(() => shareAsync(file.uri));
};
