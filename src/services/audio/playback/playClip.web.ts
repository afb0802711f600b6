import type { PlaybackResult } from '../types';
import { playPhoneVoice } from './phoneVoice';
import type { AudioClip, PlayClip, PlayOptions } from './types';

// Safari grants autoplay per element, so all clips share one.
let sharedElement: HTMLAudioElement | undefined;

async function playAudio(clip: AudioClip, { speed, signal, onStart }: PlayOptions): Promise<PlaybackResult> {
  const element = (sharedElement ??= new Audio());
  const url = URL.createObjectURL(new Blob([clip.bytes.slice()], { type: clip.mimeType }));
  const listeners = new AbortController();
  const listenerOptions = { signal: listeners.signal, once: true };

  try {
    return await new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve('stopped'), listenerOptions);
      element.addEventListener('playing', onStart, listenerOptions);
      element.addEventListener('error', () => resolve('failed'), listenerOptions);
      // `pause` precedes `ended`, and also fires alone when the system or a media key pauses.
      element.addEventListener(
        'pause',
        () => resolve(element.ended ? 'finished' : 'stopped'),
        listenerOptions,
      );
      element.src = url;
      element.playbackRate = speed;
      element.play().catch(() => resolve('failed'));
    });
  } finally {
    listeners.abort();
    element.pause();
    URL.revokeObjectURL(url);
  }
}

/** Browsers play on the system's output only, so `options.output` has no effect. */
export const playClip: PlayClip = (clip, options) =>
  clip.kind === 'audio' ? playAudio(clip, options) : playPhoneVoice(clip, options);
