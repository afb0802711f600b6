import { fetchStream } from '../../api/fetchStream';
import { getSong } from '../../api/generated';
import { sharing } from '../sharing/sharing';

/** Shares the audio file itself, because its signed URL expires. */
export async function shareSong(songId: string): Promise<void> {
  const { data: song } = await getSong({ path: { song_id: songId } });
  if (song.audioUrl === null) return;
  const response = await fetchStream(song.audioUrl);
  const mimeType = response.headers.get('Content-Type') ?? 'audio/mpeg';
  await sharing.shareFile({
    name: `${song.title}.${mimeType === 'audio/wav' ? 'wav' : 'mp3'}`,
    mimeType,
    content: new Uint8Array(await response.arrayBuffer()),
  });
}
