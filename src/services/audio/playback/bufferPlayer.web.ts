import type { PlaybackResult } from '../types';
import { decodeWav } from './decodeWav';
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

async function decodeClip(context: AudioContext, { bytes }: AudioClip): Promise<AudioBuffer> {
  // `decodeAudioData` resolves in a later task, which waits behind any render, so it is the fallback.
  const wav = decodeWav(bytes);
  // It also detaches its argument, and `bytes` is kept for replay.
  if (!wav) return context.decodeAudioData(bytes.slice().buffer);
  const buffer = context.createBuffer(1, wav.samples.length, wav.sampleRate);
  buffer.copyToChannel(wav.samples, 0);
  return buffer;
}

/** Ignores `options.speed`. Call `openOutput` afterwards, which restarts the idle timeout. */
export async function playBuffer(
  context: AudioContext,
  clip: AudioClip,
  { signal, onStart }: PlayOptions,
): Promise<PlaybackResult> {
  const buffer = await decodeClip(context, clip);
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
