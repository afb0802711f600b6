import { FRAME_SAMPLE_COUNT, toFrameCount } from '../pcm';
import type { CommitReason, TurnEvent } from '../types';
import { FadeDetector } from './FadeDetector';
import { OpenTurn } from './OpenTurn';
import { type FrameClass, SpeechGate } from './SpeechGate';

const PRE_ROLL_FRAME_COUNT = toFrameCount(480);
/** In noise the onset is confirmed late, so the pre-roll grows over the uncertain frames before it. */
const MAX_PRE_ROLL_FRAME_COUNT = toFrameCount(1200);
const ONSET_FRAME_COUNT = toFrameCount(96);
const PAUSE_FRAME_COUNT = toFrameCount(128);
const TIMEOUT_FRAME_COUNT = toFrameCount(1200);

const SILENT_FRAME = new Int16Array(FRAME_SAMPLE_COUNT);

/** Hands-free: finds turns in a stream of scored frames. Time is the frame count, not a clock. */
export class TurnDetector {
  private readonly fadeDetector = new FadeDetector();
  private readonly gate = new SpeechGate();
  private turn: OpenTurn | null = null;
  private preRollFrames: Int16Array[] = [];
  private frameCount = 0;
  private onsetFrameCount = 0;
  private silentFrameCount = 0;

  constructor(private readonly onEvent: (event: TurnEvent) => void) {}

  pushFrame(frame: Int16Array, probability: number): void {
    this.advance(
      frame,
      this.gate.classifyFrame(frame, this.fadeDetector.adjustProbability(frame, probability)),
    );
  }

  /** Takes the position of a frame that may contain the app's own playback. */
  pushMutedFrame(): void {
    this.advance(SILENT_FRAME, 'silence');
  }

  finishTurn(): void {
    this.commitTurn('manual');
  }

  private advance(frame: Int16Array, frameClass: FrameClass): void {
    this.frameCount += 1;
    this.onsetFrameCount = frameClass === 'onset' ? this.onsetFrameCount + 1 : 0;
    const hasOnset = this.onsetFrameCount >= ONSET_FRAME_COUNT;

    if (!this.turn) {
      this.extendPreRoll(frame, frameClass);
      if (hasOnset) this.openTurn();
      return;
    }

    const isSpeech = this.turn.isPaused ? hasOnset : frameClass !== 'silence';
    this.silentFrameCount = isSpeech ? 0 : this.silentFrameCount + 1;
    if (isSpeech) this.turn.resume();
    this.turn.appendFrame(frame);
    if (this.silentFrameCount >= PAUSE_FRAME_COUNT) this.turn.pause();

    if (this.silentFrameCount >= TIMEOUT_FRAME_COUNT && frameClass !== 'onset') this.commitTurn('silence');
  }

  private extendPreRoll(frame: Int16Array, frameClass: FrameClass): void {
    this.silentFrameCount = frameClass === 'silence' ? this.silentFrameCount + 1 : 0;
    const isSettled = this.silentFrameCount >= PRE_ROLL_FRAME_COUNT;
    const length = isSettled ? PRE_ROLL_FRAME_COUNT : MAX_PRE_ROLL_FRAME_COUNT;
    this.preRollFrames = [...this.preRollFrames, frame].slice(-length);
  }

  private openTurn(): void {
    const frames = this.preRollFrames;
    const turn = new OpenTurn((this.frameCount - frames.length) * FRAME_SAMPLE_COUNT, this.onEvent);
    this.turn = turn;
    this.preRollFrames = [];
    frames.forEach((frame) => turn.appendFrame(frame));
  }

  private commitTurn(reason: CommitReason): void {
    const { turn } = this;
    this.turn = null;
    turn?.commit(reason);
  }
}
