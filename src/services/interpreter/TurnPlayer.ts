import { chooseOutput, type Clip, getAudioRoute, playbackQueue } from '../audio';
import type { Side } from './turn';

export interface TurnClip {
  clip: Clip | Promise<Clip | null>;
  /** The side that the translation is for. */
  listener: Side;
}

interface ScheduledTurn {
  turnId: string;
  waitingClips: TurnClip[];
  isComplete: boolean;
  isStopped: boolean;
}

interface TurnPlayerOptions {
  isEarphoneMode(): boolean;
  onPlaybackFailure(turnId: string): void;
}

/**
 * Passes clips to the playback queue in turn order. Turns finish translating in any order, so a
 * turn's clips wait here until every earlier turn is complete.
 */
export class TurnPlayer {
  private scheduledTurns: ScheduledTurn[] = [];

  constructor(private readonly options: TurnPlayerOptions) {}

  /** Reserves the next position in the playback order. */
  scheduleTurn(turnId: string): void {
    this.stopTurn(turnId);
    this.scheduledTurns.push({ turnId, waitingClips: [], isComplete: false, isStopped: false });
  }

  addClip(turnId: string, clip: TurnClip): void {
    this.findTurn(turnId)?.waitingClips.push(clip);
    this.enqueueReadyClips();
  }

  /** Declares that `turnId` gets no more clips. */
  completeTurn(turnId: string): void {
    const turn = this.findTurn(turnId);
    if (turn) turn.isComplete = true;
    this.enqueueReadyClips();
  }

  /** Plays `clips` without waiting for turns that are still being translated. */
  replayTurn(turnId: string, clips: TurnClip[]): void {
    this.stopTurn(turnId);
    const turn = { turnId, waitingClips: [], isComplete: true, isStopped: false };
    for (const clip of clips) void this.playClip(turn, clip);
  }

  /** Stops the turn's playback and drops its clips, including those that have not arrived. */
  stopTurn(turnId: string): void {
    this.scheduledTurns = this.scheduledTurns.filter((turn) => turn.turnId !== turnId);
    playbackQueue.stop(turnId);
    this.enqueueReadyClips();
  }

  stopAll(): void {
    this.scheduledTurns = [];
    playbackQueue.stop();
  }

  private findTurn(turnId: string): ScheduledTurn | undefined {
    return this.scheduledTurns.find((turn) => turn.turnId === turnId);
  }

  private enqueueReadyClips(): void {
    const firstTurn = this.scheduledTurns[0];
    if (!firstTurn) return;
    for (const clip of firstTurn.waitingClips.splice(0)) void this.playClip(firstTurn, clip);
    if (firstTurn.isComplete) {
      this.scheduledTurns.shift();
      this.enqueueReadyClips();
    }
  }

  private async playClip(turn: ScheduledTurn, { clip, listener }: TurnClip): Promise<void> {
    const output = chooseOutput({
      listener: listener === 'own' ? 'wearer' : 'other',
      isEarphoneMode: this.options.isEarphoneMode(),
      route: getAudioRoute(),
    });
    if (turn.isStopped || output === 'textOnly') return;

    const result = await playbackQueue.enqueue({ clip, output, groupId: turn.turnId });
    // Unplugging earphones stops a clip; the turn's later clips must not move to the loudspeaker.
    if (result === 'stopped') turn.isStopped = true;
    if (result === 'failed' || result === 'unavailable') {
      this.options.onPlaybackFailure(turn.turnId);
    }
  }
}
