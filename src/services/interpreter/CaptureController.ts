import { createSerialQueue } from '../../utils/createSerialQueue';
import {
  type CaptureErrorCode,
  getCaptureErrorCode,
  listenForTurns,
  playbackQueue,
  recordTurn,
  type TurnEvent,
  type TurnListener,
  type TurnRecording,
} from '../audio';
import type { Side } from './turn';

export type PauseReason = 'manual' | 'interruption' | 'idle';

export type CaptureState =
  | { status: 'off' }
  | { status: 'failed'; errorCode: CaptureErrorCode }
  | { status: 'recording'; speaker: Side }
  | { status: 'starting' | 'listening' | 'hearing' }
  | { status: 'paused'; reason: PauseReason };

interface CaptureControllerOptions {
  /** `speaker` is `null` in hands-free mode, where the spoken language decides. */
  onTurnEvent(event: TurnEvent, speaker: Side | null): void;
  onStateChange(state: CaptureState): void;
  onLevel(level: number): void;
}

/** Owns the microphone for tap-to-talk and hands-free mode. It captures nothing until started. */
export class CaptureController {
  private recording: TurnRecording | null = null;
  private listener: TurnListener | null = null;
  private requestedSpeaker: Side | null = null;
  private readonly enqueueOperation = createSerialQueue();

  constructor(private readonly options: CaptureControllerOptions) {}

  /** Commits any open turn, then records `speaker` until `stopRecording`. */
  startRecording(speaker: Side): Promise<void> {
    this.requestedSpeaker = speaker;
    return this.runInOrder(async () => {
      const releaseHold = playbackQueue.hold();
      try {
        await this.releaseMicrophone();
        stopAudiblePlayback();
        this.recording = await recordTurn({
          onEvent: (event) => this.options.onTurnEvent(event, speaker),
          onLevel: this.options.onLevel,
          onInterruption: () => this.handleCaptureEnd('interruption'),
        });
      } finally {
        releaseHold();
      }
      return { status: 'recording', speaker };
    });
  }

  /** Does nothing if the other side has taken the microphone, or if recording failed to start. */
  stopRecording(speaker: Side): Promise<void> {
    if (speaker !== this.requestedSpeaker) return Promise.resolve();
    return this.runInOrder(async () => {
      if (!this.recording) return null;
      await this.releaseMicrophone();
      return { status: 'off' };
    });
  }

  startListening(): Promise<void> {
    return this.runInOrder(async () => {
      await this.releaseMicrophone();
      this.options.onStateChange({ status: 'starting' });
      this.listener = await listenForTurns({
        onEvent: (event) => this.handleHandsFreeEvent(event),
        onLevel: this.options.onLevel,
        onInterruption: () => this.handleCaptureEnd('interruption'),
        onIdle: () => this.handleCaptureEnd('idle'),
      });
      return { status: 'listening' };
    });
  }

  /** Commits the open hands-free turn without waiting for silence, and keeps listening. */
  finishTurn(): void {
    this.listener?.finishTurn();
  }

  /** Commits any open turn and releases the microphone. */
  stopCapture(pauseReason?: PauseReason): Promise<void> {
    return this.runInOrder(async () => {
      await this.releaseMicrophone();
      return pauseReason ? { status: 'paused', reason: pauseReason } : { status: 'off' };
    });
  }

  /** Serializes operations: a button can be released while the microphone is still opening. */
  private runInOrder(operation: () => Promise<CaptureState | null>): Promise<void> {
    return this.enqueueOperation(async () => {
      try {
        const nextState = await operation();
        if (nextState) this.options.onStateChange(nextState);
      } catch (error) {
        this.options.onStateChange({ status: 'failed', errorCode: getCaptureErrorCode(error) });
      }
    });
  }

  private async releaseMicrophone(): Promise<void> {
    const { recording, listener } = this;
    this.recording = null;
    this.listener = null;
    await recording?.finish();
    await listener?.stop();
  }

  private handleHandsFreeEvent(event: TurnEvent): void {
    if (event.type === 'start') this.options.onStateChange({ status: 'hearing' });
    if (event.type === 'commit' || event.type === 'cancel') {
      this.options.onStateChange({ status: 'listening' });
    }
    this.options.onTurnEvent(event, null);
  }

  private handleCaptureEnd(reason: PauseReason): void {
    this.recording = null;
    this.listener = null;
    this.options.onStateChange({ status: 'paused', reason });
  }
}

function stopAudiblePlayback(): void {
  const playback = playbackQueue.getActive();
  if (playback?.isAudibleToMicrophone) playbackQueue.stop(playback.groupId);
}
