/** `browserTab` exists only on the web; see `canCaptureBrowserTab`. */
export type CaptureSource = 'microphone' | 'browserTab';

export type CaptureErrorCode =
  'permission_denied' | 'microphone_unavailable' | 'tab_audio_unavailable' | 'detector_unavailable';

export type MicrophonePermission = 'undetermined' | 'granted' | 'denied';

export interface CaptureOptions {
  /** Receives the meter level, from 0 to 1, about 30 times a second. */
  onLevel?: (level: number) => void;
  /** The system ended the capture (incoming call, device removed). Start a new one to resume. */
  onInterruption?: () => void;
  source?: CaptureSource;
  /** Keeps capturing with the screen locked. Android shows this text in a notification. */
  backgroundNotice?: { title: string; text: string; pauseLabel: string };
}

/** `limit` means that the turn reached the maximum duration and continues in the next turn. */
export type CommitReason = 'silence' | 'manual' | 'limit';

/**
 * A turn is `start`, then `audio`, `pause` and `resume` events, then `commit` or `cancel`.
 * No `audio` follows a `pause` without a `resume`, and `commit.samples` is the concatenation of
 * the turn's `audio` events. Work begun at the last `pause` is therefore valid for the commit.
 */
export type TurnEvent =
  | { type: 'start' }
  | { type: 'audio'; samples: Int16Array }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'commit'; samples: Int16Array; startSample: number; reason: CommitReason }
  | { type: 'cancel' };

export interface TurnOptions extends CaptureOptions {
  onEvent: (event: TurnEvent) => void;
}

export interface TurnListenerOptions extends TurnOptions {
  /** Listening has stopped after five minutes without a turn. */
  onIdle?: () => void;
}

export interface TurnListener {
  /** Commits the open turn, if any, and keeps listening. */
  finishTurn(): void;
  /** Commits the open turn, if any, and releases the microphone. */
  stop(): Promise<void>;
}

export interface TurnRecording {
  /** Commits the turn and releases the microphone. */
  finish(): Promise<void>;
  /** Cancels the turn and releases the microphone. */
  cancel(): Promise<void>;
}

export interface Recording {
  /** Resolves after `stop`, at the 60 s limit or on an interruption, with all audio until then. */
  samples: Promise<Int16Array>;
  stop(): void;
}

/** `system` is the device that the operating system currently selects. */
export type OutputDevice = 'system' | 'earphones' | 'loudspeaker';

export interface AudioRoute {
  /** Browsers do not report the kind of output device, so the state there is `unknown`. */
  earphones: 'connected' | 'absent' | 'unknown';
  /** Whether a clip can play on the loudspeaker while earphones are connected. */
  canSwitchOutput: boolean;
}

export type Clip =
  | { kind: 'audio'; bytes: Uint8Array; mimeType: string }
  | { kind: 'phoneVoice'; text: string; locale: string };

export interface PlaybackRequest {
  /** A promise reserves the clip's position in the queue; `null` means that there is no voice. */
  clip: Clip | Promise<Clip | null>;
  output?: OutputDevice;
  /** Identifies the clips of one turn or message, for `stop` and for the playback state. */
  groupId?: string;
  /** Overrides the user's speech speed; 1 is normal. */
  speed?: number;
  onStart?: () => void;
}

/** `unavailable` means that there is no voice for the language, or no route to the output. */
export type PlaybackResult = 'finished' | 'stopped' | 'unavailable' | 'failed';

export interface ActivePlayback {
  groupId: string | undefined;
  /** False only when the clip's `output` is `earphones`. */
  isAudibleToMicrophone: boolean;
}

export type ConfigureAudioMode = () => Promise<void>;
