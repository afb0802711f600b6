import { concatenateSamples, MAX_UTTERANCE_FRAME_COUNT, toFrameCount } from '../pcm';
import type { CommitReason, TurnEvent } from '../types';

/** From this length on, a pause splits the turn, so that the 60 s limit rarely cuts a word. */
const SPLIT_AT_PAUSE_FRAME_COUNT = toFrameCount(50_000);
/** A longer pause is shortened to its end, which holds the onset of the resumed speech. */
const MAX_WITHHELD_FRAME_COUNT = toFrameCount(5000);

/**
 * Emits the events of one person's turn. Frames that arrive during a pause are withheld until it
 * ends. A turn that reaches the length limit is committed and continues as a new one.
 */
export class OpenTurn {
  private sentFrames: Int16Array[] = [];
  private withheldFrames: Int16Array[] | null = null;

  constructor(
    private startSample: number,
    private readonly onEvent: (event: TurnEvent) => void,
  ) {
    onEvent({ type: 'start' });
  }

  get isPaused(): boolean {
    return this.withheldFrames !== null;
  }

  appendFrame(frame: Int16Array): void {
    if (this.withheldFrames) {
      this.withheldFrames.push(frame);
      if (this.withheldFrames.length > MAX_WITHHELD_FRAME_COUNT) this.withheldFrames.shift();
      return;
    }
    if (this.sentFrames.length === MAX_UTTERANCE_FRAME_COUNT) this.split();
    this.sentFrames.push(frame);
    this.onEvent({ type: 'audio', samples: frame });
  }

  pause(): void {
    if (this.withheldFrames) return;
    this.withheldFrames = [];
    this.onEvent({ type: 'pause' });
  }

  resume(): void {
    const frames = this.withheldFrames;
    if (!frames) return;
    this.withheldFrames = null;
    if (this.sentFrames.length >= SPLIT_AT_PAUSE_FRAME_COUNT) this.split();
    else this.onEvent({ type: 'resume' });
    frames.forEach((frame) => this.appendFrame(frame));
  }

  commit(reason: CommitReason): void {
    const samples = concatenateSamples(this.sentFrames);
    this.onEvent({ type: 'commit', samples, startSample: this.startSample, reason });
    this.startSample += samples.length;
    this.sentFrames = [];
  }

  cancel(): void {
    this.onEvent({ type: 'cancel' });
  }

  private split(): void {
    this.commit('limit');
    this.onEvent({ type: 'start' });
  }
}
