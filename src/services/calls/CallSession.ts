import { getErrorCode } from '../../api/ApiError';
import { openSocket } from '../../api/openSocket';
import { CallConnection } from './CallConnection';
import { LocalTrack } from './LocalTrack';
import { RemoteTracks } from './RemoteTracks';
import { startSystemCall } from './systemCall';
import type { CallConnectionState, CallKind, CallStatus, CameraFacing, SystemCall } from './types';
import { webRtc } from './webRtc';

export const RECONNECT_DELAYS_MS = [500, 1000, 2000, 4000, 8000, 8000];
const LOWERED_VOLUME = 0.2;
const MICROPHONE_CONSTRAINTS = { audio: true };
const VIDEO_FORMAT = { width: 480, height: 360, frameRate: 24 };
/** Any other reason for closing is a decision of the server, which reconnecting would not change. */
const TRANSIENT_ERROR_CODES = ['network', 'timeout', 'invalid_token', 'engine_failed', 'server_unavailable'];

export interface CallState extends CallConnectionState {
  status: CallStatus;
  errorCode: string | null;
  isMuted: boolean;
  /** Null where the output cannot be chosen. */
  isSpeakerOn: boolean | null;
  cameraFacing: CameraFacing;
  cameraTrack: MediaStreamTrack | null;
}

export const INITIAL_CALL_STATE: CallState = {
  status: 'connecting',
  errorCode: null,
  isMuted: false,
  isSpeakerOn: null,
  cameraFacing: 'user',
  cameraTrack: null,
  members: [],
  speakingMemberIds: [],
  videoTracksByMemberId: {},
};

export interface CallSessionOptions {
  room: { id: string; title: string };
  kind: CallKind;
  onChange: (state: CallState) => void;
  onSystemHangUp: () => void;
}

/** One person's stay in a call: their devices, and a connection that is replaced when it drops. */
export class CallSession {
  private state = INITIAL_CALL_STATE;
  private kind: CallKind;
  private connection?: CallConnection;
  private systemCall?: SystemCall;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  /** Incremented by each disconnection, which makes an attempt in progress obsolete. */
  private connectionIndex = 0;
  private hasEnded = false;
  private readonly microphone = new LocalTrack();
  private readonly camera = new LocalTrack((cameraTrack) => this.updateDevices({ cameraTrack }));
  private readonly remoteTracks = new RemoteTracks();

  constructor(private readonly options: CallSessionOptions) {
    this.kind = options.kind;
  }

  async start(): Promise<void> {
    const systemCall = await startSystemCall({
      kind: this.kind,
      title: this.options.room.title,
      onEnd: this.options.onSystemHangUp,
      onMutedChange: (isMuted) => this.setMuted(isMuted),
    }).catch(() => this.fail('unknown'));
    if (!systemCall) return;
    if (this.hasEnded) return systemCall.end();
    this.systemCall = systemCall;
    this.update({ isSpeakerOn: systemCall.setSpeakerOn ? this.kind === 'video' : null });
    await this.captureMicrophone();
    await this.connect();
  }

  end(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.disconnect();
    void this.microphone.release();
    void this.camera.release();
    this.systemCall?.end();
  }

  setMuted(isMuted: boolean): void {
    if (isMuted === this.state.isMuted) return;
    this.microphone.setEnabled(!isMuted);
    this.updateDevices({ isMuted });
    this.systemCall?.setMuted(isMuted);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.systemCall?.setSpeakerOn?.(isSpeakerOn);
    this.update({ isSpeakerOn });
  }

  /** In a voice call this reconnects as video, so that the server checks the host's plan. */
  async startCamera(cameraFacing = this.state.cameraFacing): Promise<void> {
    if (this.hasEnded) return;
    await this.camera.capture({ video: { ...VIDEO_FORMAT, facingMode: cameraFacing } });
    this.update({ cameraFacing });
    if (this.kind === 'video') return;
    this.kind = 'video';
    await this.connect();
  }

  stopCamera(): Promise<void> {
    return this.camera.release();
  }

  /** Lowers the other members' voices while a translation is spoken. */
  setVoicesLowered(isLowered: boolean): void {
    this.remoteTracks.setVolume(isLowered ? LOWERED_VOLUME : 1);
  }

  /** Lets another recorder use the microphone until `reclaimMicrophone`. */
  async yieldMicrophone(): Promise<void> {
    if (!webRtc.canShareMicrophone) await this.microphone.release();
  }

  async reclaimMicrophone(): Promise<void> {
    if (webRtc.canShareMicrophone) return;
    if (!this.hasEnded) this.systemCall?.restoreAudioSession?.();
    await this.captureMicrophone();
  }

  private async captureMicrophone(): Promise<void> {
    if (this.hasEnded) return;
    await this.microphone.capture(MICROPHONE_CONSTRAINTS).catch(() => this.fail('microphone_unavailable'));
  }

  private async connect(): Promise<void> {
    if (this.hasEnded) return;
    this.disconnect();
    const { connectionIndex, kind } = this;
    try {
      const socket = await openSocket(`/rooms/${this.options.room.id}/call?kind=${kind}`);
      if (connectionIndex !== this.connectionIndex) return socket.close();
      this.connection = new CallConnection({
        socket,
        kind,
        microphone: this.microphone,
        camera: this.camera,
        remoteTracks: this.remoteTracks,
        onChange: (changes) => this.update(changes),
        onJoined: () => this.updateDevices({}),
        onConnected: () => this.handleConnected(),
        onClose: (errorCode) => this.handleClose(errorCode),
      });
    } catch (error) {
      if (connectionIndex === this.connectionIndex) this.handleClose(getErrorCode(error));
    }
  }

  private disconnect(): void {
    this.connectionIndex += 1;
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.update({ speakingMemberIds: [], videoTracksByMemberId: {} });
  }

  private handleConnected(): void {
    if (this.state.status === 'connecting') this.systemCall?.reportConnected();
    this.failureCount = 0;
    this.update({ status: 'connected' });
  }

  private handleClose(errorCode: string): void {
    const delayMs = RECONNECT_DELAYS_MS[this.failureCount];
    if (delayMs === undefined || !TRANSIENT_ERROR_CODES.includes(errorCode)) return this.fail(errorCode);
    this.failureCount += 1;
    this.disconnect();
    if (this.state.status === 'connected') this.update({ status: 'reconnecting' });
    this.reconnectTimer = setTimeout(() => void this.connect(), delayMs);
  }

  private fail(errorCode: string): void {
    this.update({ status: 'failed', errorCode, members: [] });
    this.end();
  }

  private updateDevices(changes: Partial<CallState>): void {
    this.update(changes);
    const { isMuted, cameraTrack } = this.state;
    this.connection?.send({ type: 'devices', isMuted, isCameraOn: cameraTrack !== null });
  }

  private update(changes: Partial<CallState>): void {
    if (this.hasEnded) return;
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
