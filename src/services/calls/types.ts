import type { CallMemberResponse, IceServer } from '../../api/generated';

export type CallKind = 'voice' | 'video';
export type CameraFacing = 'user' | 'environment';
export type CallStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';

export interface RemoteAudio {
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  stop(): void;
}

/** The parts of WebRTC that differ between phones and browsers. */
export interface WebRtc {
  createPeerConnection(iceServers: IceServer[]): RTCPeerConnection;
  captureTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack>;
  releaseTrack(track: MediaStreamTrack): void;
  playRemoteAudio(track: MediaStreamTrack): RemoteAudio;
  /** False on phones, where a second recorder may receive silence during a call. */
  canShareMicrophone: boolean;
}

export interface SystemCallOptions {
  kind: CallKind;
  title: string;
  /** The user hung up on the system's call screen. */
  onEnd: () => void;
  onMutedChange: (isMuted: boolean) => void;
}

/** The operating system's view of a call: its call screen, audio mode and output. */
export interface SystemCall {
  /** Undefined where the output cannot be chosen. */
  setSpeakerOn?: (isOn: boolean) => void;
  /** Reapplies the call's audio mode and output after another recorder. Undefined in browsers. */
  restoreAudioSession?: () => void;
  setMuted(isMuted: boolean): void;
  reportConnected(): void;
  end(): void;
}

export type StartSystemCall = (options: SystemCallOptions) => Promise<SystemCall>;

/** What one connection to the call knows. A reconnection starts from nothing. */
export interface CallConnectionState {
  members: CallMemberResponse[];
  speakingMemberIds: string[];
  videoTracksByMemberId: Record<string, MediaStreamTrack>;
}
