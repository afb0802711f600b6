import type { LanguageCode } from '../../constants/languages';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { toDurationMs, toSampleCount } from '../audio/pcm';
import type { Caption, CaptionOrigin } from './caption';
import { joinSentenceParts, splitFinishedSentences } from './sentences';

export interface CaptionPipelineOptions {
  /** Returns an empty string for audio without speech. */
  transcribe: (samples: Int16Array, language: LanguageCode) => Promise<string>;
  /** `context` holds the preceding captions, oldest first. */
  translate: (caption: Caption, context: Caption[]) => Promise<Caption['translations']>;
  /** Receives each new caption, in order, and each later change of one. */
  onCaption: (caption: Caption) => void;
  /** The captions of a restored session, which new ones follow. */
  initialCaptions?: readonly Caption[];
}

const CONTEXT_CAPTION_COUNT = 3;
/** Ends a sentence for transcribers that write no punctuation. */
const MAX_CAPTION_DURATION_MS = 12_000;
/** Audio kept for retry is limited to 19 MB; an older failed segment becomes a gap. */
const MAX_KEPT_SAMPLE_COUNT = toSampleCount(10 * 60_000);

/**
 * Turns segments into captions. Segments are transcribed concurrently and captioned in order. A
 * sentence that spans segments is one caption, translated again each time its text grows.
 */
export class CaptionPipeline {
  private readonly captions: Caption[];
  private readonly failedAudioByIndex = new Map<number, Int16Array>();
  private readonly pendingTranslations = new Set<Promise<void>>();
  private readonly enqueueInOrder = createSerialQueue();
  private retrying: Promise<void> | undefined;

  constructor(private readonly options: CaptionPipelineOptions) {
    this.captions = [...(options.initialCaptions ?? [])];
  }

  pushSegment(samples: Int16Array, origin: CaptionOrigin): void {
    const durationMs = toDurationMs(samples.length);
    const transcript = this.options.transcribe(samples, origin.sourceLang).catch(() => null);
    void this.enqueueInOrder(async () => {
      const text = await transcript;
      if (text === null) {
        this.keepFailedAudio(this.append(origin, { state: 'transcriptionFailed', durationMs }), samples);
      } else if (text !== '') {
        this.appendText(text, origin, durationMs);
      }
    });
  }

  /** The sentence in progress is over, although its transcript has no terminator. */
  endSentence(): void {
    void this.enqueueInOrder(async () => this.completeLastCaption());
  }

  pushGap(origin: CaptionOrigin): void {
    void this.enqueueInOrder(async () => this.append(origin, { state: 'gap' }));
  }

  /** Repeats each failed request, one at a time and oldest first. */
  retryFailed(): Promise<void> {
    this.retrying ??= this.retryInOrder().finally(() => {
      this.retrying = undefined;
    });
    return this.retrying;
  }

  /** Resolves when all segments pushed so far are captioned or have failed. */
  async waitUntilIdle(): Promise<void> {
    await this.enqueueInOrder(async () => undefined);
    await Promise.all([this.retrying, ...this.pendingTranslations]);
  }

  private appendText(text: string, origin: CaptionOrigin, durationMs: number): void {
    const { finished, unfinished } = splitFinishedSentences(text);
    // Transcripts have no word timings, so the duration is divided by text length.
    const finishedMs = Math.round((durationMs * finished.length) / text.length);
    if (finished) this.extendSentence(finished, origin, finishedMs, true);
    if (unfinished) {
      const { sourceLang, startedAt, offsetMs } = origin;
      const laterOrigin = { sourceLang, startedAt: startedAt + finishedMs, offsetMs: offsetMs + finishedMs };
      this.extendSentence(unfinished, laterOrigin, durationMs - finishedMs, false);
    }
  }

  private extendSentence(text: string, origin: CaptionOrigin, durationMs: number, isComplete: boolean): void {
    const last = this.captions.at(-1);
    if (!last || last.isComplete || last.sourceLang !== origin.sourceLang) {
      void this.translate(this.append(origin, { state: 'translating', text, durationMs, isComplete }));
      return;
    }

    const totalMs = last.durationMs + durationMs;
    this.update(last.index, {
      state: 'translating',
      text: joinSentenceParts(last.text, text, last.sourceLang),
      durationMs: totalMs,
      isComplete: isComplete || totalMs >= MAX_CAPTION_DURATION_MS,
    });
    void this.translate(last.index);
  }

  private translate(index: number): Promise<void> {
    const caption = this.captions[index];
    const context = this.captions.slice(Math.max(0, index - CONTEXT_CAPTION_COUNT), index);
    const applyResult = (changes: Partial<Caption>) => {
      this.pendingTranslations.delete(translation);
      // The result for a shorter text is obsolete once the sentence has grown.
      if (this.captions[index].text === caption.text) this.update(index, changes);
    };
    const translation = this.options
      .translate(
        caption,
        context.filter(({ text }) => text !== ''),
      )
      .then(
        (translations) => applyResult({ state: 'translated', translations }),
        () => applyResult({ state: 'translationFailed', translations: {} }),
      );
    this.pendingTranslations.add(translation);
    return translation;
  }

  /** Stops at a failed transcription: the others would each wait for the same timeout. */
  private async retryInOrder(): Promise<void> {
    for (let index = 0; index < this.captions.length; index += 1) {
      const samples = this.failedAudioByIndex.get(index);
      if (samples && !(await this.transcribeAgain(index, samples))) return;
      if (this.captions[index].state === 'translationFailed' || (samples && this.captions[index].text)) {
        this.update(index, { state: 'translating' });
        await this.translate(index);
      }
    }
  }

  private async transcribeAgain(index: number, samples: Int16Array): Promise<boolean> {
    this.update(index, { state: 'transcribing' });
    try {
      const text = await this.options.transcribe(samples, this.captions[index].sourceLang);
      this.failedAudioByIndex.delete(index);
      this.update(index, { state: text ? 'translating' : 'translated', text });
      return true;
    } catch {
      this.update(index, { state: this.failedAudioByIndex.has(index) ? 'transcriptionFailed' : 'gap' });
      return false;
    }
  }

  private keepFailedAudio(index: number, samples: Int16Array): void {
    this.failedAudioByIndex.set(index, samples);
    let keptSampleCount = [...this.failedAudioByIndex.values()].reduce((sum, kept) => sum + kept.length, 0);
    for (const [oldestIndex, oldestSamples] of this.failedAudioByIndex) {
      if (keptSampleCount <= MAX_KEPT_SAMPLE_COUNT) return;
      keptSampleCount -= oldestSamples.length;
      this.failedAudioByIndex.delete(oldestIndex);
      this.update(oldestIndex, { state: 'gap' });
    }
  }

  private completeLastCaption(): void {
    const last = this.captions.at(-1);
    if (last && !last.isComplete) this.update(last.index, { isComplete: true });
  }

  /** Returns the new caption's index. */
  private append(origin: CaptionOrigin, fields: Pick<Caption, 'state'> & Partial<Caption>): number {
    this.completeLastCaption();
    const index = this.captions.length;
    const caption = {
      index,
      text: '',
      translations: {},
      durationMs: 0,
      isComplete: true,
      ...origin,
      ...fields,
    };
    this.captions.push(caption);
    this.options.onCaption(caption);
    return index;
  }

  private update(index: number, changes: Partial<Caption>): void {
    this.captions[index] = { ...this.captions[index], ...changes };
    this.options.onCaption(this.captions[index]);
  }
}
