import { toFrameCount } from '../pcm';
import type { TurnEvent } from '../types';
import { FadeDetector } from './FadeDetector';
import { OpenTurn } from './OpenTurn';

const SPEECH_PROBABILITY = 0.5;
/** Audio after the last pause is dropped, so anything that might be speech ends the pause. */
const RESUME_PROBABILITY = 0.25;
const PAUSE_FRAME_COUNT = toFrameCount(128);

/** Tap-to-talk: the user starts and ends the turn, and pauses only trigger speculation. */
export class ManualTurnDetector {
  private readonly fadeDetector = new FadeDetector();
  private turn: OpenTurn | null = null;
  private silentFrameCount = 0;
  private hasSpeech = false;
  private hasEnded = false;

  constructor(private readonly onEvent: (event: TurnEvent) => void) {}

  /** Emits `start`, unless the turn is already open or has ended. */
  openTurn(): void {
    if (!this.hasEnded) this.turn ??= new OpenTurn(0, this.onEvent);
  }

  /** A frame without a `probability` is always sent. */
  pushFrame(frame: Int16Array, probability: number | null): void {
    this.openTurn();
    const { turn } = this;
    if (!turn) return;

    const isSilent =
      probability !== null && this.fadeDetector.adjustProbability(frame, probability) < RESUME_PROBABILITY;
    this.silentFrameCount = isSilent ? this.silentFrameCount + 1 : 0;
    this.hasSpeech ||= probability !== null && probability >= SPEECH_PROBABILITY;

    if (!isSilent) turn.resume();
    turn.appendFrame(frame);
    if (this.hasSpeech && this.silentFrameCount >= PAUSE_FRAME_COUNT) turn.pause();
  }

  finishTurn(): void {
    this.turn?.commit('manual');
    this.turn = null;
    this.hasEnded = true;
  }

  cancelTurn(): void {
    this.turn?.cancel();
    this.turn = null;
    this.hasEnded = true;
  }
}
