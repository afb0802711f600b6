import {
  mediaDevices,
  type MediaStreamTrack as NativeTrack,
  RTCPeerConnection as NativePeerConnection,
} from 'react-native-webrtc';

import type { WebRtc } from './types';

/** react-native-webrtc implements the browser's interfaces but declares types of its own. */
export function toNativeTrack(track: MediaStreamTrack): NativeTrack {
  return track as unknown as NativeTrack;
}

export const webRtc: WebRtc = {
  canShareMicrophone: false,

  createPeerConnection: (iceServers) =>
    new NativePeerConnection({ iceServers, bundlePolicy: 'max-bundle' }) as unknown as RTCPeerConnection,

  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(
      constraints as Parameters<typeof mediaDevices.getUserMedia>[0],
    );
    const [track] = stream.getTracks();
    stream.release(false);
    return track as unknown as MediaStreamTrack;
  },

  releaseTrack(track) {
    // stop() only disables the track; release() frees the device.
    track.stop();
    toNativeTrack(track).release();
  },

  // The native audio device plays every received track by itself.
  playRemoteAudio: (track) => ({
    setVolume: (volume) => toNativeTrack(track)._setVolume(volume),
    stop: () => undefined,
  }),
};
