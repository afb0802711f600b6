import type { WebRtc } from './types';

export const webRtc: WebRtc = {
  canShareMicrophone: true,

  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),

  async captureTrack(constraints) {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    return stream.getTracks()[0] as MediaStreamTrack;
  },

  releaseTrack: (track) => track.stop(),

  playRemoteAudio(track) {
    const element = document.body.appendChild(document.createElement('audio'));
    element.autoplay = true;
    element.srcObject = new MediaStream([track]);
    return {
      setVolume(volume) {
        element.volume = volume;
      },
      stop() {
        element.srcObject = null;
        element.remove();
      },
    };
  },
};
