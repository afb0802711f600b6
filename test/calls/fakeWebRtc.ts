/** Replaces react-native-webrtc, with the members that the app calls. */
export const capturedTracks = [];
export const peerConnections = [];

export function createTrack(kind) {
  return { kind, enabled: true, stop: jest.fn(), release: jest.fn(), _setVolume: jest.fn() };
}

export const mediaDevices = {
  getUserMedia: jest.fn(async (constraints) => {
    const track = createTrack(constraints.video ? 'video' : 'audio');
    capturedTracks.push(track);
    return { getTracks: () => [track], release: jest.fn() };
  }),
};

export class RTCPeerConnection {
  transceivers = [];
  close = jest.fn();
  setLocalDescription = jest.fn();
  setRemoteDescription = jest.fn();
  createOffer = async () => ({ type: 'offer', sdp: 'offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
  getTransceivers = () => this.transceivers;

  constructor() {
    peerConnections.push(this);
  }

  addTransceiver(kind) {
    const sender = { track: null, replaceTrack: async (track) => void (sender.track = track) };
    this.transceivers.push({ kind, sender });
    return { sender };
  }
}
