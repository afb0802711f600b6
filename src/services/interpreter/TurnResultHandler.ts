import type { SentenceMessage, TranscriptMessage } from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import type { Clip } from '../audio';
import type { SpeechResult, TurnResult } from './InterpreterConnection';
import { getDirection, getOppositeSide, type LanguagePair, type Side } from './turn';
import type { TurnList } from './TurnList';
import type { TurnPlayer } from './TurnPlayer';
import type { TurnRequestListener } from './TurnRequest';

interface TurnResultHandlerOptions {
  turns: TurnList;
  player: TurnPlayer;
  languages: LanguagePair;
  createPhoneVoiceClip(text: string, language: LanguageCode): Clip | null;
  onNoSpeech(speaker: Side): void;
}

/** Applies the results of one committed request to its turn and to the player. */
export class TurnResultHandler implements TurnRequestListener {
  private sentenceCount = 0;
  private readonly sentenceTexts: string[] = [];
  private readonly clips: Clip[] = [];

  constructor(
    private readonly turnId: string,
    private readonly options: TurnResultHandlerOptions,
  ) {}

  onResult(result: TurnResult): void {
    switch (result.type) {
      case 'transcript':
        return this.applyTranscript(result);
      case 'sentence':
        return this.appendSentence(result);
      case 'speech':
        return this.playSpeech(result);
      case 'noSpeech':
        return this.handleNoSpeech();
      case 'failed':
        return this.onError(result.code);
      case 'done':
        return this.finishTurn();
    }
  }

  onError(errorCode: string): void {
    const { turns, player } = this.options;
    const isTranslated = turns.findTurn(this.turnId)?.status === 'done';
    turns.updateTurn(this.turnId, isTranslated ? { isTextOnly: true } : { status: 'failed', errorCode });
    player.completeTurn(this.turnId);
  }

  private applyTranscript({ text, source, sentenceCount, termRanges }: TranscriptMessage): void {
    const { turns, languages } = this.options;
    this.sentenceCount = sentenceCount;
    const direction =
      turns.findTurn(this.turnId)?.direction ??
      getDirection(languages, source === languages.own ? 'own' : 'facing');
    turns.updateTurn(this.turnId, { text, direction, textTermRanges: termRanges });
  }

  private appendSentence(sentence: SentenceMessage): void {
    const turn = this.options.turns.findTurn(this.turnId);
    if (!turn) return;
    this.sentenceTexts.push(sentence.text);
    const prefix = turn.translation + sentence.separator;
    const sentenceRanges = sentence.termRanges.map(({ start, end }) => ({
      start: prefix.length + start,
      end: prefix.length + end,
    }));
    this.options.turns.updateTurn(this.turnId, {
      translation: prefix + sentence.text,
      translationTermRanges: [...turn.translationTermRanges, ...sentenceRanges],
      hasNumberMismatch: turn.hasNumberMismatch || sentence.hasNumberMismatch,
      status: this.sentenceTexts.length === this.sentenceCount ? 'done' : 'pending',
    });
  }

  private playSpeech(speech: SpeechResult): void {
    const { turns, player, createPhoneVoiceClip } = this.options;
    const direction = turns.findTurn(this.turnId)?.direction;
    if (!direction) return;
    const clip =
      speech.status === 'noVoice'
        ? createPhoneVoiceClip(this.sentenceTexts[speech.index], direction.target)
        : speech.clip;
    if (!clip) {
      turns.updateTurn(this.turnId, { isTextOnly: true });
      return;
    }
    this.clips.push(clip);
    player.addClip(this.turnId, { clip, listener: getOppositeSide(direction.speaker) });
  }

  private handleNoSpeech(): void {
    const { turns, player, onNoSpeech } = this.options;
    const speaker = turns.findTurn(this.turnId)?.direction?.speaker;
    turns.removeTurn(this.turnId);
    player.completeTurn(this.turnId);
    if (speaker) onNoSpeech(speaker);
  }

  private finishTurn(): void {
    const { turns, player } = this.options;
    if (this.clips.length === this.sentenceCount) turns.setClips(this.turnId, this.clips);
    turns.updateTurn(this.turnId, { status: 'done' });
    player.completeTurn(this.turnId);
  }
}
