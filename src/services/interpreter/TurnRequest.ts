import type { StartMessage, TextMessage } from '../../api/generated';
import type { InterpreterConnection, TurnResult } from './InterpreterConnection';

/** The longest wait for the next result of a committed turn. */
export const RESULT_TIMEOUT_MS = 15_000;

export interface TurnRequestListener {
  onResult(result: TurnResult): void;
  /** The connection closed or timed out before the last result. */
  onError(code: 'network' | 'timeout'): void;
}

type MessageFields<Message> = Omit<Message, 'type' | 'turnId'>;

/**
 * One turn on the socket. Each `pause` starts a speculative run on the server. Its results are
 * buffered here, dropped on `resume`, and passed to the listener only after `commit`.
 */
export class TurnRequest {
  private readonly turnId: number;
  private run = 0;
  private bufferedResults: TurnResult[] = [];
  private listener: TurnRequestListener | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly connection: InterpreterConnection) {
    this.turnId = connection.registerTurn({
      onResult: (result) => this.handleResult(result),
      onDisconnect: () => {
        this.close();
        this.listener?.onError('network');
      },
    });
  }

  /** False once the request has ended, or was lost with its connection. */
  get isOpen(): boolean {
    return !this.isClosed;
  }

  start(fields: MessageFields<StartMessage>): void {
    this.connection.sendMessage({ type: 'start', turnId: this.turnId, ...fields });
  }

  sendAudio(samples: Int16Array): void {
    if (this.isOpen) this.connection.sendAudio(this.turnId, samples);
  }

  pause(): void {
    if (!this.isOpen) return;
    this.connection.sendMessage({ type: 'pause', turnId: this.turnId, run: this.run });
  }

  resume(): void {
    if (!this.isOpen) return;
    this.run += 1;
    this.bufferedResults = this.bufferedResults.filter(isRequestFailure);
    this.connection.sendMessage({ type: 'resume', turnId: this.turnId });
  }

  commit(listener: TurnRequestListener): void {
    this.connection.sendMessage({ type: 'commit', turnId: this.turnId, run: this.run });
    this.attachListener(listener);
  }

  commitText(fields: MessageFields<TextMessage>, listener: TurnRequestListener): void {
    this.connection.sendMessage({ type: 'text', turnId: this.turnId, ...fields });
    this.attachListener(listener);
  }

  cancel(): void {
    if (!this.isOpen) return;
    this.connection.sendMessage({ type: 'cancel', turnId: this.turnId });
    this.close();
  }

  private attachListener(listener: TurnRequestListener): void {
    this.listener = listener;
    this.restartTimeout();
    for (const result of this.bufferedResults.splice(0)) this.handleResult(result);
  }

  private handleResult(result: TurnResult): void {
    if (!this.isOpen || (result.run !== this.run && !isRequestFailure(result))) return;
    if (!this.listener) {
      this.bufferedResults.push(result);
      return;
    }
    if (result.type === 'done' || result.type === 'noSpeech' || result.type === 'failed') {
      this.close();
    } else {
      this.restartTimeout();
    }
    this.listener.onResult(result);
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => {
      this.cancel();
      // A stalled socket reports no error, and the retry must not reuse it.
      this.connection.disconnectIfIdle();
      this.listener?.onError('timeout');
    }, RESULT_TIMEOUT_MS);
  }

  private close(): void {
    this.isClosed = true;
    clearTimeout(this.timeoutId);
    this.connection.unregisterTurn(this.turnId);
  }
}

/** A refused request ends the turn whatever its `run`. */
function isRequestFailure(result: TurnResult): boolean {
  return result.type === 'failed' && result.stage === 'request';
}
