import type { Clip } from '../audio';
import type { Turn } from './turn';

/** Finished turns older than this lose their audio and clips, which bounds memory. */
export const RETAINED_AUDIO_TURN_COUNT = 10;

const PENDING_FIELDS = {
  status: 'pending',
  errorCode: null,
  translation: '',
  textTermRanges: [],
  translationTermRanges: [],
  hasNumberMismatch: false,
  isTextOnly: false,
} satisfies Partial<Turn>;

/** The conversation's turns in spoken order, with their recorded audio and synthesized clips. */
export class TurnList {
  private readonly samplesByTurnId = new Map<string, Int16Array>();
  private readonly clipsByTurnId = new Map<string, Clip[]>();

  constructor(
    private turns: Turn[],
    private readonly onChange: (turns: Turn[]) => void,
  ) {}

  findTurn(turnId: string): Turn | undefined {
    return this.turns.find((turn) => turn.id === turnId);
  }

  /** Returns every turn if `turnId` is not in the list. */
  getTurnsBefore(turnId: string | undefined): Turn[] {
    const index = this.turns.findIndex((turn) => turn.id === turnId);
    return index === -1 ? this.turns : this.turns.slice(0, index);
  }

  getSamples(turnId: string): Int16Array | undefined {
    return this.samplesByTurnId.get(turnId);
  }

  getClips(turnId: string): Clip[] | undefined {
    return this.clipsByTurnId.get(turnId);
  }

  setClips(turnId: string, clips: Clip[]): void {
    this.clipsByTurnId.set(turnId, clips);
  }

  addTurn(turnId: string, durationMs: number, samples?: Int16Array): void {
    if (samples) this.samplesByTurnId.set(turnId, samples);
    const turn: Turn = {
      ...PENDING_FIELDS,
      id: turnId,
      sequenceNumber: (this.turns.at(-1)?.sequenceNumber ?? 0) + 1,
      direction: null,
      text: '',
      hasAudio: samples !== undefined,
      startedAt: new Date(Date.now() - durationMs).toISOString(),
      durationMs,
    };
    this.setTurns(this.releaseOldAudio([...this.turns, turn]));
  }

  resetTurn(turnId: string, input: Pick<Turn, 'direction' | 'text'>): void {
    this.clipsByTurnId.delete(turnId);
    this.updateTurn(turnId, { ...PENDING_FIELDS, ...input });
  }

  updateTurn(turnId: string, changes: Partial<Turn>): void {
    this.setTurns(this.turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn)));
  }

  removeTurn(turnId: string): void {
    this.releaseAudio(turnId);
    this.setTurns(this.turns.filter((turn) => turn.id !== turnId));
  }

  private releaseOldAudio(turns: Turn[]): Turn[] {
    const firstRetainedIndex = turns.length - RETAINED_AUDIO_TURN_COUNT;
    return turns.map((turn, index) => {
      if (index >= firstRetainedIndex || turn.status !== 'done') return turn;
      this.releaseAudio(turn.id);
      return turn.hasAudio ? { ...turn, hasAudio: false } : turn;
    });
  }

  private releaseAudio(turnId: string): void {
    this.samplesByTurnId.delete(turnId);
    this.clipsByTurnId.delete(turnId);
  }

  private setTurns(turns: Turn[]): void {
    this.turns = turns;
    this.onChange(turns);
  }
}
