import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SaveFile } from './types';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_LOCAL_NAME_LENGTH = 63;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'room-files');
}

/** Keeps the end of a long name, because the extension selects the app that opens the file. */
function shortenName(name: string): string {
  const isTooLong = new TextEncoder().encode(name).length > 4 * MAX_LOCAL_NAME_LENGTH;
  return isTooLong ? [...name].slice(-MAX_LOCAL_NAME_LENGTH).join('') : name;
}

export const saveFile: SaveFile = async ({ url, name, onProgress }) => {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, shortenName(name)), {
    idempotent: true,
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
  await shareAsync(file.uri);
};
