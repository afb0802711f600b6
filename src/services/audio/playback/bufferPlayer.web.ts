import type { PlaybackResult } from '../types';
import type { AudioClip, PlayOptions } from './types';

/** A running context keeps the output device open, so it is suspended after this long without use. */
const IDLE_TIMEOUT_MS = 120_000;

let sharedContext: AudioContext | undefined;
let idleTimeoutId: ReturnType<typeof setTimeout> | undefined;

/** Opens the output device ahead of a clip, or keeps it open. */
export function openOutput(): void {
  // Only Safari has `audioSession`. Its silent switch mutes Web Audio, but not an audio element.
  if ('audioSession' in navigator) return;
  const context = (sharedContext ??= new AudioContext());
  // After a failure the context is not running, and clips use the audio element.
  context.resume().catch(() => undefined);
  clearTimeout(idleTimeoutId);
  idleTimeoutId = setTimeout(() => void context.suspend(), IDLE_TIMEOUT_MS);
}

export function getRunningContext(): AudioContext | undefined {
  return sharedContext?.state === 'running' ? sharedContext : undefined;
}

/** Ignores `options.speed`. Call `openOutput` afterwards, which restarts the idle timeout. */
export async function playBuffer(
  context: AudioContext,
  clip: AudioClip,
  { signal, onStart }: PlayOptions,
): Promise<PlaybackResult> {
  // Decoding detaches its argument, and `clip.bytes` is kept for replay.
  const buffer = await context.decodeAudioData(clip.bytes.slice().buffer);
  if (signal.aborted || context.state !== 'running') return 'stopped';

  const source = new AudioBufferSourceNode(context, { buffer });
  const listeners = new AbortController();
  const listenerOptions = { signal: listeners.signal };
  clearTimeout(idleTimeoutId);
  source.connect(context.destination);
  source.start();
  onStart();
  try {
    return await new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve('stopped'), listenerOptions);
      source.addEventListener('ended', () => resolve('finished'), listenerOptions);
      // The system interrupts the context for a phone call, and the source then never ends.
      context.addEventListener('statechange', () => resolve('stopped'), listenerOptions);
    });
  } finally {
    listeners.abort();
    source.stop();
  }
}
