import type { PlaybackResult } from '../types';
import { getRunningContext, openOutput, playBuffer } from './bufferPlayer.web';
import { playPhoneVoice } from './phoneVoice';
import type { AudioClip, PlayClip, PlayOptions } from './types';

// Safari grants autoplay per element, so all clips share one.
let sharedElement: HTMLAudioElement | undefined;

async function playElement(
  clip: AudioClip,
  { speed, signal, onStart }: PlayOptions,
): Promise<PlaybackResult> {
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
export const playClip: PlayClip = (clip, options) => {
  if (clip.kind === 'phoneVoice') return playPhoneVoice(clip, options);
  // A running context starts sooner than the element, but only the element keeps the pitch at other speeds.
  const context = options.speed === 1 ? getRunningContext() : undefined;
  const playback = context ? playBuffer(context, clip, options) : playElement(clip, options);
  return playback.finally(openOutput);
};
