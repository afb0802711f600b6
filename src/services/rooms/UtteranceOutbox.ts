import { z } from 'zod';

import { getErrorCode } from '../../api/ApiError';
import type { RoomServerMessage, SendUtteranceMessage } from '../../api/generated';
import { LANGUAGE_CODES, type LanguageCode } from '../../constants/languages';
import { toDurationMs } from '../audio/pcm';

export const pendingUtteranceSchema = z.object({
  id: z.string(),
  sourceLang: z.enum(LANGUAGE_CODES),
  /** Null until the recording is transcribed. */
  text: z.string().nullable(),
  /** Null until the text is translated. */
  translations: z.partialRecord(z.enum(LANGUAGE_CODES), z.string()).nullable(),
  durationMs: z.number(),
  /** Why the next step failed. A failed utterance waits for a retry and blocks no later one. */
  errorCode: z.string().nullable(),
});

export type PendingUtterance = z.infer<typeof pendingUtteranceSchema>;
export type Translations = SendUtteranceMessage['translations'];

interface Recording {
  samples: Int16Array;
  /** Returns false for a transcript that must not be sent. */
  isAccepted: (transcript: string) => boolean;
}

interface UtteranceOutboxOptions {
  createId: () => string;
  transcribe: (samples: Int16Array, language: LanguageCode) => Promise<string>;
  translate: (text: string, source: LanguageCode) => Promise<Translations>;
  send: (message: SendUtteranceMessage) => void;
  onChange: (utterances: PendingUtterance[]) => void;
}

/** Failures that a new connection is likely to cure. */
const CONNECTION_ERROR_CODES = ['network', 'timeout', 'server_unavailable', 'room_timeout'];

/**
 * Holds the user's utterances until the server relays them back. They are transcribed and translated
 * concurrently, and sent in order. Each keeps its id, by which the server ignores a repeated send.
 */
export class UtteranceOutbox {
  private utterances: PendingUtterance[] = [];
  private readonly recordings = new Map<string, Recording>();
  private readonly preparingIds = new Set<string>();
  private readonly sentIds = new Set<string>();
  private isConnected = false;

  constructor(private readonly options: UtteranceOutboxOptions) {}

  restore(utterances: PendingUtterance[]): void {
    this.setUtterances([...utterances, ...this.utterances]);
  }

  addText(text: string, sourceLang: LanguageCode, durationMs = 0): void {
    this.append({ id: this.options.createId(), sourceLang, text, durationMs });
  }

  addRecording(recording: Recording, sourceLang: LanguageCode): void {
    const id = this.options.createId();
    this.recordings.set(id, recording);
    this.append({ id, sourceLang, text: null, durationMs: toDurationMs(recording.samples.length) });
  }

  /** Pass true only after the backlog, which acknowledges what an earlier connection delivered. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.sentIds.clear();
    this.setUtterances(
      this.utterances.map((utterance) =>
        CONNECTION_ERROR_CODES.includes(utterance.errorCode ?? '')
          ? { ...utterance, errorCode: null }
          : utterance,
      ),
    );
  }

  /** Removes utterances that the server has relayed or the user has discarded. */
  remove(ids: string[]): void {
    for (const id of ids) {
      this.recordings.delete(id);
      this.sentIds.delete(id);
    }
    if (this.utterances.some(({ id }) => ids.includes(id))) {
      this.setUtterances(this.utterances.filter(({ id }) => !ids.includes(id)));
    }
  }

  handleMessage(message: RoomServerMessage): void {
    if (message.type === 'backlog') {
      this.remove(message.utterances.map(({ id }) => id));
    } else if (message.type === 'utterance') {
      this.remove([message.utterance.id]);
    } else if (message.type === 'rejected') {
      this.sentIds.delete(message.utteranceId);
      this.update(message.utteranceId, { errorCode: message.code });
    }
  }

  retry(id: string): void {
    this.update(id, { errorCode: null });
  }

  sendUntranslated(id: string): void {
    this.update(id, { translations: {}, errorCode: null });
  }

  private append(fields: Omit<PendingUtterance, 'translations' | 'errorCode'>): void {
    this.setUtterances([...this.utterances, { ...fields, translations: null, errorCode: null }]);
  }

  private update(id: string, changes: Partial<PendingUtterance>): void {
    this.setUtterances(
      this.utterances.map((utterance) => (utterance.id === id ? { ...utterance, ...changes } : utterance)),
    );
  }

  private setUtterances(utterances: PendingUtterance[]): void {
    this.utterances = utterances;
    this.options.onChange(utterances);
    if (this.isConnected) {
      this.advance();
    }
  }

  /** Starts the next step of each utterance, and sends those that no unprepared one precedes. */
  private advance(): void {
    let isBlocked = false;
    for (const utterance of this.utterances.filter(({ errorCode }) => errorCode === null)) {
      const { id, sourceLang, text, translations, durationMs } = utterance;
      if (text === null || translations === null) {
        isBlocked = true;
        void this.prepare(utterance);
      } else if (!isBlocked && !this.sentIds.has(id)) {
        this.sentIds.add(id);
        this.options.send({ type: 'utterance', id, sourceLang, text, translations, durationMs });
      }
    }
  }

  private async prepare(utterance: PendingUtterance): Promise<void> {
    if (this.preparingIds.has(utterance.id)) {
      return;
    }
    this.preparingIds.add(utterance.id);
    const changes = await this.runNextStep(utterance).catch((error) => ({ errorCode: getErrorCode(error) }));
    this.preparingIds.delete(utterance.id);
    if (changes) {
      this.update(utterance.id, changes);
    } else {
      this.remove([utterance.id]);
    }
  }

  /** Returns null when the recording holds nothing to send. */
  private async runNextStep({ id, text, sourceLang }: PendingUtterance) {
    if (text !== null) {
      return { translations: await this.options.translate(text, sourceLang) };
    }
    const recording = this.recordings.get(id);
    if (!recording) {
      return null;
    }
    const transcript = await this.options.transcribe(recording.samples, sourceLang);
    return recording.isAccepted(transcript) && transcript !== '' ? { text: transcript } : null;
  }
}
