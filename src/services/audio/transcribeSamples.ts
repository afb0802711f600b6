import { transcribeAudio, type TranscribeAudioData, type TranscriptionResponse } from '../../api/generated';
import { toPcmBytes } from './pcm';

/** Sends captured audio to POST /stt. The response's `text` is empty when nobody spoke. */
export async function transcribeSamples(
  samples: Int16Array,
  query: TranscribeAudioData['query'],
  signal?: AbortSignal,
): Promise<TranscriptionResponse> {
  // The generated type is Blob, but React Native cannot build one from bytes; axios sends either.
  const body = toPcmBytes(samples) as unknown as Blob;
  const { data } = await transcribeAudio({ body, query, signal });
  return data;
}
