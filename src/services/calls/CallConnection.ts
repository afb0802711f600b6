import type { CallClientMessage, CallServerMessage, IceServer, SubscriberOffer } from '../../api/generated';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { LocalTrack } from './LocalTrack';
import type { RemoteTracks } from './RemoteTracks';
import type { CallConnectionState, CallKind } from './types';
import { webRtc } from './webRtc';

/** The server sends the member list every 5 s, so this much silence means a dead socket. */
export const HEARTBEAT_TIMEOUT_MS = 15_000;
const MEDIA_TIMEOUT_MS = 20_000;
/** Below this close code, React Native fills `reason` with the system's error message. */
const MIN_SERVER_ERROR_CLOSE_CODE = 4000;

export interface CallConnectionOptions {
  socket: WebSocket;
  kind: CallKind;
  microphone: LocalTrack;
  camera: LocalTrack;
  remoteTracks: RemoteTracks;
  onChange: (changes: Partial<CallConnectionState>) => void;
  onJoined: () => void;
  onConnected: () => void;
  /** `errorCode` is the server's reason for closing, or `network`. */
  onClose: (errorCode: string) => void;
}

/** One signalling socket with its two peer connections. Any failure closes all three. */
export class CallConnection {
  private publisher?: RTCPeerConnection;
  private subscriber?: RTCPeerConnection;
  private speakingMemberIds: string[] = [];
  private isClosed = false;
  private heartbeatTimer = setTimeout(() => this.fail('network'), HEARTBEAT_TIMEOUT_MS);
  private readonly mediaTimer = setTimeout(() => this.fail('network'), MEDIA_TIMEOUT_MS);
  // Negotiation steps are asynchronous, and must not interleave.
  private readonly runSerially = createSerialQueue();

  constructor(private readonly options: CallConnectionOptions) {
    options.socket.onclose = ({ code, reason }) =>
      this.fail(code >= MIN_SERVER_ERROR_CLOSE_CODE ? reason : 'network');
    options.socket.onmessage = ({ data }: MessageEvent<string>) => {
      if (this.isClosed) return;
      clearTimeout(this.heartbeatTimer);
      this.heartbeatTimer = setTimeout(() => this.fail('network'), HEARTBEAT_TIMEOUT_MS);
      const message = JSON.parse(data) as CallServerMessage;
      this.runSerially(() => this.handleMessage(message)).catch(() => this.fail('network'));
    };
  }

  send(message: CallClientMessage): void {
    const { socket } = this.options;
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.heartbeatTimer);
    clearTimeout(this.mediaTimer);
    this.options.microphone.detachSender();
    this.options.camera.detachSender();
    this.options.remoteTracks.stop();
    this.publisher?.close();
    this.subscriber?.close();
    this.options.socket.close();
  }

  private fail(errorCode: string): void {
    if (this.isClosed) return;
    this.close();
    this.options.onClose(errorCode);
  }

  private async handleMessage(message: CallServerMessage): Promise<void> {
    if (this.isClosed) return;
    switch (message.type) {
      case 'joined':
        this.options.onJoined();
        return this.publishTracks(message.iceServers);
      case 'publisherAnswer':
        return this.publisher?.setRemoteDescription({ type: 'answer', sdp: message.sdp });
      case 'subscriberOffer':
        return this.answerOffer(message);
      case 'mediaConnected':
        clearTimeout(this.mediaTimer);
        return this.options.onConnected();
      case 'members':
        return this.options.onChange({ members: message.members });
      case 'speaking':
        this.speakingMemberIds = this.speakingMemberIds.filter((id) => id !== message.memberId);
        if (message.isSpeaking) this.speakingMemberIds.push(message.memberId);
        return this.options.onChange({ speakingMemberIds: this.speakingMemberIds });
    }
  }

  private createPeerConnection(role: 'publisher' | 'subscriber', iceServers: IceServer[]): RTCPeerConnection {
    const connection = webRtc.createPeerConnection(iceServers);
    connection.onicecandidate = ({ candidate: found }) => {
      if (!found?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      this.send({ type: 'candidate', role, candidate: { candidate, sdpMid, sdpMLineIndex } });
    };
    connection.onconnectionstatechange = () => {
      if (connection.connectionState === 'failed') this.fail('network');
    };
    return connection;
  }

  private async publishTracks(iceServers: IceServer[]): Promise<void> {
    const { kind, microphone, camera } = this.options;
    const publisher = this.createPeerConnection('publisher', iceServers);
    this.publisher = publisher;
    this.subscriber = this.createPeerConnection('subscriber', iceServers);
    const addSender = (trackKind: string): RTCRtpSender =>
      publisher.addTransceiver(trackKind, { direction: 'sendonly' }).sender;
    await microphone.attachSender(addSender('audio'));
    if (kind === 'video') await camera.attachSender(addSender('video'));
    const offer = await publisher.createOffer();
    await publisher.setLocalDescription(offer);
    this.send({ type: 'publisherOffer', sdp: offer.sdp ?? '' });
  }

  private async answerOffer({ sdp, memberIdsByMid }: SubscriberOffer): Promise<void> {
    const { subscriber } = this;
    if (!subscriber) return;
    await subscriber.setRemoteDescription({ type: 'offer', sdp });
    const answer = await subscriber.createAnswer();
    await subscriber.setLocalDescription(answer);
    if (this.isClosed) return;
    this.send({ type: 'subscriberAnswer', sdp: answer.sdp ?? '' });
    const videoTracksByMemberId = this.options.remoteTracks.update(
      subscriber.getTransceivers(),
      memberIdsByMid,
    );
    this.options.onChange({ videoTracksByMemberId });
  }
}
