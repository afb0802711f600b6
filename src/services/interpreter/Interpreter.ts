import { randomUUID } from 'expo-crypto';

import type { ContextTurn, TermPair } from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import { type Clip, toDurationMs, type TurnEvent } from '../audio';
import type { InterpreterConnection } from './InterpreterConnection';
import { getDirection, getOppositeSide, type LanguagePair, type Side, type Turn } from './turn';
import { TurnList } from './TurnList';
import { TurnPlayer } from './TurnPlayer';
import { TurnRequest } from './TurnRequest';
import { TurnResultHandler } from './TurnResultHandler';

const CONTEXT_TURN_COUNT = 4;

export interface InterpreterSettings {
  languages: LanguagePair;
  isEarphoneMode: boolean;
  unsyncedTerms: TermPair[];
}

export interface InterpreterOptions {
  connection: InterpreterConnection;
  initialTurns: Turn[];
  getSettings(): InterpreterSettings;
  getVoice(language: LanguageCode): string | undefined;
  /** Synthesizes a translation for replay when its clips are no longer in memory. */
  loadClip(text: string, language: LanguageCode): Promise<Clip | null>;
  /** Returns null when the phone has no voice for `language`. */
  createPhoneVoiceClip(text: string, language: LanguageCode): Clip | null;
  onTurnsChange(turns: Turn[]): void;
  /** A turn from a record button contained no speech and was removed. */
  onNoSpeech(speaker: Side): void;
}

/** Turns captured speech and typed text into translated, spoken turns. */
export class Interpreter {
  private readonly turns: TurnList;
  private readonly player: TurnPlayer;
  private readonly requestsByTurnId = new Map<string, TurnRequest>();
  /** The turn that is being spoken. It has no entry in `turns` until it is committed. */
  private uncommittedRequest: TurnRequest | null = null;

  constructor(private readonly options: InterpreterOptions) {
    this.turns = new TurnList(options.initialTurns, options.onTurnsChange);
    this.player = new TurnPlayer({
      isEarphoneMode: () => options.getSettings().isEarphoneMode,
      onPlaybackFailure: (turnId) => this.turns.updateTurn(turnId, { isTextOnly: true }),
    });
  }

  handleTurnEvent(event: TurnEvent, speaker: Side | null): void {
    switch (event.type) {
      case 'start':
        this.uncommittedRequest = this.startRequest(speaker);
        break;
      case 'audio':
        this.uncommittedRequest?.sendAudio(event.samples);
        break;
      case 'pause':
        this.uncommittedRequest?.pause();
        break;
      case 'resume':
        this.uncommittedRequest?.resume();
        break;
      case 'cancel':
        this.uncommittedRequest?.cancel();
        this.uncommittedRequest = null;
        break;
      case 'commit':
        this.commitSpokenTurn(event.samples, speaker);
        break;
    }
  }

  addTypedTurn(speaker: Side, text: string): void {
    const turnId = randomUUID();
    this.turns.addTurn(turnId, 0);
    this.correctTurn(turnId, speaker, text);
  }

  /** Replaces the turn's text and translates it again. `side` applies if it has no direction. */
  correctTurn(turnId: string, side: Side, text: string): void {
    const direction =
      this.turns.findTurn(turnId)?.direction ?? getDirection(this.options.getSettings().languages, side);
    const request = new TurnRequest(this.options.connection);
    request.commitText(
      { text, source: direction.source, target: direction.target, ...this.getTurnFields(turnId) },
      this.beginAttempt(turnId, request, { direction, text }),
    );
  }

  retryTurn(turnId: string): void {
    const turn = this.turns.findTurn(turnId);
    if (turn?.direction && turn.text !== '') {
      this.correctTurn(turnId, turn.direction.speaker, turn.text);
    } else {
      this.sendKeptAudio(turnId, turn?.direction?.speaker ?? null);
    }
  }

  /** Transcribes the turn's kept audio again as the other person's language. */
  reverseTurn(turnId: string): void {
    const direction = this.turns.findTurn(turnId)?.direction;
    if (direction) this.sendKeptAudio(turnId, getOppositeSide(direction.speaker));
  }

  replayTurn(turnId: string): void {
    const turn = this.turns.findTurn(turnId);
    if (!turn?.direction) return;
    const listener = getOppositeSide(turn.direction.speaker);
    const clips = this.turns.getClips(turnId) ?? [
      this.options.loadClip(turn.translation, turn.direction.target),
    ];
    this.turns.updateTurn(turnId, { isTextOnly: false });
    this.player.replayTurn(
      turnId,
      clips.map((clip) => ({ clip, listener })),
    );
  }

  /** Stops the turn's playback and, if it is still pending, its translation. */
  stopTurn(turnId: string): void {
    this.requestsByTurnId.get(turnId)?.cancel();
    this.player.stopTurn(turnId);
    if (this.turns.findTurn(turnId)?.status === 'pending') {
      this.turns.updateTurn(turnId, { status: 'stopped' });
    }
  }

  removeTurn(turnId: string): void {
    this.stopTurn(turnId);
    this.turns.removeTurn(turnId);
  }

  close(): void {
    this.player.stopAll();
    this.handleTurnEvent({ type: 'cancel' }, null);
    for (const turnId of this.requestsByTurnId.keys()) this.stopTurn(turnId);
  }

  private commitSpokenTurn(samples: Int16Array, speaker: Side | null): void {
    const request = this.uncommittedRequest;
    this.uncommittedRequest = null;
    const turnId = randomUUID();
    this.turns.addTurn(turnId, Math.round(toDurationMs(samples.length)), samples);
    if (request?.isOpen) {
      this.commitRequest(turnId, request, speaker);
    } else {
      // The connection dropped during the turn, and the server kept none of its audio.
      this.sendKeptAudio(turnId, speaker);
    }
  }

  private sendKeptAudio(turnId: string, speaker: Side | null): void {
    const samples = this.turns.getSamples(turnId);
    if (!samples) return;
    const request = this.startRequest(speaker, turnId);
    request.sendAudio(samples);
    this.commitRequest(turnId, request, speaker);
  }

  private startRequest(speaker: Side | null, turnId?: string): TurnRequest {
    const { languages } = this.options.getSettings();
    const request = new TurnRequest(this.options.connection);
    request.start({
      languages: [languages.own, languages.facing],
      source: speaker && languages[speaker],
      ...this.getTurnFields(turnId),
    });
    return request;
  }

  private commitRequest(turnId: string, request: TurnRequest, speaker: Side | null): void {
    const direction = speaker && getDirection(this.options.getSettings().languages, speaker);
    request.commit(this.beginAttempt(turnId, request, { direction, text: '' }));
  }

  /** Resets the turn to pending, replaces its request, and returns the request's listener. */
  private beginAttempt(
    turnId: string,
    request: TurnRequest,
    input: Pick<Turn, 'direction' | 'text'>,
  ): TurnResultHandler {
    this.requestsByTurnId.get(turnId)?.cancel();
    this.requestsByTurnId.set(turnId, request);
    this.turns.resetTurn(turnId, input);
    this.player.scheduleTurn(turnId);
    return new TurnResultHandler(turnId, {
      turns: this.turns,
      player: this.player,
      languages: this.options.getSettings().languages,
      createPhoneVoiceClip: this.options.createPhoneVoiceClip,
      onNoSpeech: this.options.onNoSpeech,
    });
  }

  private getTurnFields(turnId: string | undefined) {
    const { languages, unsyncedTerms } = this.options.getSettings();
    // The target may be undetected yet. The server ignores a voice that the target lacks.
    const voice = this.options.getVoice(languages.own) ?? this.options.getVoice(languages.facing);
    const context: ContextTurn[] = this.turns
      .getTurnsBefore(turnId)
      .flatMap(({ direction, text }) =>
        direction && text !== '' ? [{ language: direction.source, text }] : [],
      )
      .slice(-CONTEXT_TURN_COUNT);
    return { context, terms: unsyncedTerms, speech: { voice } };
  }
}
