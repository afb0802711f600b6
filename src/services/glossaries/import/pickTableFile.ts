import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { withSystemDialog } from '../../feedback/systemDialog';
import { ImportError } from './ImportError';
import { decodeFile } from './readTable';

export const MAX_FILE_MEGABYTES = 20;

/** Lets the user choose a file and returns its name and text, or null if they cancel. */
export async function pickTableFile(): Promise<{ name: string; text: string } | null> {
  // No `type` filter: Android providers report CSV under many MIME types.
  const { assets } = await withSystemDialog(() => getDocumentAsync({ base64: false }));
  if (!assets) return null;

  const [asset] = assets;
  if ((asset.size ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) throw new ImportError('tooLarge');
  // Only browsers set `asset.file`.
  const buffer = await (asset.file ?? new File(asset.uri)).arrayBuffer();
  return { name: asset.name, text: decodeFile(new Uint8Array(buffer)) };
}
