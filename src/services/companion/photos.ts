import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError } from '../../api/ApiError';
import { withSystemDialog } from '../feedback/systemDialog';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITIES = [0.75, 0.5, 0.25];
/** Leaves room for the message's text within the size limit of one stored value. */
const MAX_BASE64_LENGTH = 450_000;

/** Returns the picture at `uri` as a small JPEG in base64. Encoding it again drops its location data. */
export async function encodePhoto(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.max(1, Math.round(original.width * scale)) })
    .renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= MAX_BASE64_LENGTH) return base64;
  }
  throw new ApiError('body_too_large');
}

/** Returns the chosen picture's URI, or null. The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await withSystemDialog(() => launchImageLibraryAsync({ mediaTypes: 'images' }));
  return assets?.[0]?.uri ?? null;
}
