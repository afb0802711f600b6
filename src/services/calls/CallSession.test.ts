import { FakeCallSocket } from '../../../test/calls/FakeCallSocket';
import { capturedTracks, createTrack, mediaDevices, peerConnections } from '../../../test/calls/fakeWebRtc';
import { openSocket } from '../../api/openSocket';
import { HEARTBEAT_TIMEOUT_MS } from './CallConnection';
import { CallSession, RECONNECT_DELAYS_MS } from './CallSession';
import { startSystemCall } from './systemCall';

jest.mock('react-native-webrtc', () => jest.requireActual('../../../test/calls/fakeWebRtc'));
jest.mock('../../api/openSocket', () => ({ openSocket: jest.fn() }));
jest.mock('./systemCall', () => ({ startSystemCall: jest.fn() }));

let socket;
let state;
let session;
let systemCall;

async function completeHandshake() {
  await socket.deliverMessage({ type: 'joined', iceServers: [] });
  await socket.deliverMessage({ type: 'mediaConnected' });
}

function getPublishedTracks() {
  return peerConnections.at(-2).transceivers.map(({ sender }) => sender.track);
}

beforeEach(async () => {
  jest.useFakeTimers();
  capturedTracks.length = 0;
  systemCall = {
    setMuted: jest.fn(),
    setSpeakerOn: jest.fn(),
    restoreAudioSession: jest.fn(),
    reportConnected: jest.fn(),
    end: jest.fn(),
  };
  jest.mocked(startSystemCall).mockResolvedValue(systemCall);
  jest
    .mocked(openSocket)
    .mockReset()
    .mockImplementation(async () => (socket = new FakeCallSocket()));
  session = new CallSession({
    room: { id: 'room', title: 'Safety meeting' },
    kind: 'voice',
    onChange: (nextState) => (state = nextState),
    onSystemHangUp: jest.fn(),
  });
  await session.start();
  await completeHandshake();
});

afterEach(() => session.end());

test('a voice call publishes the microphone and never opens the camera', () => {
  expect(getPublishedTracks()).toEqual(capturedTracks);
  expect(capturedTracks.map(({ kind }) => kind)).toEqual(['audio']);
});

test('push to talk releases the microphone while held', async () => {
  await session.yieldMicrophone();
  expect(capturedTracks[0].release).toHaveBeenCalled();
  expect(getPublishedTracks()).toEqual([null]);
});

test('a muted microphone stays muted after push to talk', async () => {
  session.setMuted(true);
  await session.yieldMicrophone();
  await session.reclaimMicrophone();
  expect(getPublishedTracks()).toEqual([expect.objectContaining({ enabled: false })]);
});

test('the end of push to talk restores the audio session without selecting an output', async () => {
  await session.yieldMicrophone();
  await session.reclaimMicrophone();
  expect(systemCall.restoreAudioSession).toHaveBeenCalledTimes(1);
  expect(systemCall.setSpeakerOn).not.toHaveBeenCalled();
});

test('a spoken translation lowers the original voices', async () => {
  const track = createTrack('audio');
  peerConnections.at(-1).transceivers.push({ mid: '0', receiver: { track } });
  await socket.deliverMessage({ type: 'subscriberOffer', sdp: 'offer', memberIdsByMid: { 0: 'member' } });
  session.setVoicesLowered(true);
  session.setVoicesLowered(false);
  expect(track._setVolume.mock.calls).toEqual([[1], [0.2], [1]]);
});

test('turning the camera on in a voice call reconnects as video', async () => {
  await session.startCamera();
  await completeHandshake();
  expect(openSocket).toHaveBeenLastCalledWith('/rooms/room/call?kind=video');
  expect(getPublishedTracks().map(({ kind }) => kind)).toEqual(['audio', 'video']);
});

test('flipping the camera releases the first one', async () => {
  await session.startCamera();
  await session.startCamera('environment');
  expect(capturedTracks[1].release).toHaveBeenCalled();
  expect(mediaDevices.getUserMedia.mock.lastCall[0].video.facingMode).toBe('environment');
});

test('a silent socket is replaced', async () => {
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + RECONNECT_DELAYS_MS[0]);
  expect(state.status).toBe('reconnecting');
  await completeHandshake();
  expect(state.status).toBe('connected');
});

test('the server learns the mute state again after a reconnection', async () => {
  session.setMuted(true);
  socket.onclose({ code: 1006, reason: '' });
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAYS_MS[0]);
  await completeHandshake();
  expect(socket.sentMessages).toContainEqual({ type: 'devices', isMuted: true, isCameraOn: false });
});

test("a socket failure with the system's error message as its reason reconnects", async () => {
  socket.onclose({ code: 1006, reason: 'Software caused connection abort' });
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAYS_MS[0]);
  await completeHandshake();
  expect(state.status).toBe('connected');
});

test('the call fails after its last reconnection attempt', async () => {
  for (const delayMs of [...RECONNECT_DELAYS_MS, 0]) {
    socket.onclose({ code: 1006, reason: '' });
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  expect(state).toMatchObject({ status: 'failed', errorCode: 'network' });
});

test('a kick fails the call at once and releases the devices', async () => {
  socket.onclose({ code: 4403, reason: 'room_kicked' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(openSocket).toHaveBeenCalledTimes(1);
  expect(capturedTracks[0].release).toHaveBeenCalled();
  expect(systemCall.end).toHaveBeenCalled();
});
