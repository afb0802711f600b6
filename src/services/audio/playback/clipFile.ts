import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { PlaybackResult } from '../types';
import type { AudioClip } from './types';

/** Both native players read files, not memory. */
export async function withClipFile(
  clip: AudioClip,
  playFile: (uri: string) => Promise<PlaybackResult>,
): Promise<PlaybackResult> {
  const extension = clip.mimeType === 'audio/mpeg' ? 'mp3' : 'wav';
  const file = new File(Paths.cache, `speech-${randomUUID()}.${extension}`);
  file.write(clip.bytes);
  try {
    return await playFile(file.uri);
  } finally {
    file.delete();
  }
}
