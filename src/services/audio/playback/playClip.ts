import { createAudioPlayer } from 'expo-audio';

import { type AndroidAudioRoute, audioRouteModule } from '../../../../modules/audio-route';
import { configureAudioMode } from '../audioMode';
import { activateAudioSession } from '../audioSession';
import { getAudioRoute } from '../routing/audioRoute';
import type { Clip, PlaybackResult } from '../types';
import { withClipFile } from './clipFile';
import { playPhoneVoice } from './phoneVoice';
import type { PlayClip, PlayOptions } from './types';

const END_TOLERANCE_SECONDS = 0.1;

async function playFile(uri: string, { speed, signal, onStart }: PlayOptions): Promise<PlaybackResult> {
  // Without `keepAudioSessionActive`, iOS deactivates the session after the clip and ends capture.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let hasStarted = false;
  try {
    return await new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve('stopped'));
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) return resolve('failed');
        if (status.didJustFinish) return resolve('finished');
        if (status.playing && !hasStarted) {
          hasStarted = true;
          onStart();
        }
        // The system pauses a player for a phone call, and such a player never finishes.
        const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
        if (hasStarted && status.timeControlStatus === 'paused') resolve(isAtEnd ? 'finished' : 'stopped');
      });
      player.setPlaybackRate(speed, 'high');
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

async function playOnCurrentOutput(clip: Clip, options: PlayOptions): Promise<PlaybackResult> {
  if (options.signal.aborted) return 'stopped';
  if (clip.kind === 'phoneVoice') return playPhoneVoice(clip, options);
  return withClipFile(clip, (uri) => playFile(uri, options));
}

async function playOnAndroidLoudspeaker(
  androidModule: AndroidAudioRoute,
  clip: Clip,
  { speed, signal, onStart }: PlayOptions,
): Promise<PlaybackResult> {
  // Android's speech synthesizer always plays on the system's output.
  if (clip.kind === 'phoneVoice') return 'unavailable';
  if (signal.aborted) return 'stopped';
  signal.addEventListener('abort', () => void androidModule.stopLoudspeaker());
  return withClipFile(clip, async (uri) => {
    onStart();
    await androidModule.playOnLoudspeaker(uri, speed);
    return signal.aborted ? 'stopped' : 'finished';
  });
}

export const playClip: PlayClip = async (clip, options) => {
  await configureAudioMode();
  const needsOverride = options.output === 'loudspeaker' && getAudioRoute().earphones === 'connected';
  if (!needsOverride || !audioRouteModule) return playOnCurrentOutput(clip, options);
  if (audioRouteModule.platform === 'android')
    return playOnAndroidLoudspeaker(audioRouteModule, clip, options);

  // iOS drops the override at every route change, so it is set for each clip.
  await activateAudioSession();
  await audioRouteModule.overrideToLoudspeaker();
  try {
    return await playOnCurrentOutput(clip, options);
  } finally {
    await audioRouteModule.clearOverride();
  }
};
