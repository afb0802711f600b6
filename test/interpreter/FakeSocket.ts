import type {
  InterpreterClientMessage,
  InterpreterServerMessage,
  SentenceMessage,
  SpeechMessage,
} from '../../src/api/generated';
import type { LanguageCode } from '../../src/constants/languages';
import { flushPromises } from '../audio/fakeDevice';

type ClientMessage<Type> = Extract<InterpreterClientMessage, { type: Type }>;

export interface RunId {
  turnId: number;
  run: number;
}

export interface ScriptedAnswer {
  text: string;
  source: LanguageCode;
  target: LanguageCode;
  /** A clip's content is its sentence, so `fakeDevice.playedSounds` lists the spoken text. */
  sentences: (string | (Partial<SentenceMessage> & { text: string }))[];
  speechStatus?: SpeechMessage['status'];
}

/** The server's end of the interpreter socket. The test decides what it answers, and when. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string | ArrayBuffer }) => void) | null = null;
  isClosed = false;
  private readonly frames: (string | ArrayBuffer)[] = [];

  send(frame: string | ArrayBuffer): void {
    this.frames.push(frame);
  }

  close(): void {
    this.isClosed = true;
  }

  getMessages<Type extends InterpreterClientMessage['type']>(type: Type): ClientMessage<Type>[] {
    return this.frames
      .flatMap((frame) => (typeof frame === 'string' ? [JSON.parse(frame)] : []))
      .filter((message) => message.type === type);
  }

  /** Returns the run of the last `commit` or `text` message. */
  getLastCommittedRun(): RunId {
    const textRuns = this.getMessages('text').map(({ turnId }) => ({ turnId, run: 0 }));
    return [...this.getMessages('commit'), ...textRuns].reduce((last, run) =>
      run.turnId > last.turnId ? run : last,
    );
  }

  getAudioSampleCount(turnId: number): number {
    return this.frames
      .filter((frame): frame is ArrayBuffer => typeof frame !== 'string')
      .filter((frame) => new DataView(frame).getUint32(0, true) === turnId)
      .reduce((sampleCount, frame) => sampleCount + (frame.byteLength - 4) / 2, 0);
  }

  async receive(message: InterpreterServerMessage): Promise<void> {
    this.onmessage?.({ data: JSON.stringify(message) });
    await flushPromises();
  }

  async receiveTranscript(
    { turnId, run }: RunId,
    { text, source, target, sentences }: ScriptedAnswer,
  ): Promise<void> {
    await this.receive({
      type: 'transcript',
      turnId,
      run,
      text,
      source,
      target,
      termRanges: [],
      sentenceCount: sentences.length,
    });
  }

  async receiveSentence({ turnId, run }: RunId, answer: ScriptedAnswer, index: number): Promise<void> {
    const entry = answer.sentences[index];
    const sentence = typeof entry === 'string' ? { text: entry } : entry;
    const { speechStatus: status = 'ready' } = answer;
    const defaults = { separator: index === 0 ? '' : ' ', termRanges: [], hasNumberMismatch: false };
    await this.receive({ ...defaults, ...sentence, type: 'sentence', turnId, run, index });
    await this.receive({
      type: 'speech',
      turnId,
      run,
      index,
      status,
      mimeType: status === 'ready' ? 'audio/wav' : null,
    });
    if (status === 'ready') this.onmessage?.({ data: new Uint8Array(Buffer.from(sentence.text)).buffer });
    await flushPromises();
  }

  /** Sends every result of a run, by default the last committed one. */
  async answer(answer: ScriptedAnswer, runId = this.getLastCommittedRun()): Promise<void> {
    await this.receiveTranscript(runId, answer);
    for (const index of answer.sentences.keys()) await this.receiveSentence(runId, answer, index);
    await this.receive({ type: 'done', turnId: runId.turnId, run: runId.run });
  }

  async drop(): Promise<void> {
    this.onclose?.();
    await flushPromises();
  }
}
