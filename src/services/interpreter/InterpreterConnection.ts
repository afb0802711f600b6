import type { InterpreterClientMessage, InterpreterServerMessage, SpeechMessage } from '../../api/generated';
import { openSocket } from '../../api/openSocket';
import { type Clip, toPcmBytes } from '../audio';

export const HEARTBEAT_INTERVAL_MS = 10_000;
/** Keeps an audio frame well below the server's `MAX_SOCKET_FRAME_SIZE`. */
const MAX_FRAME_SAMPLE_COUNT = 16_000;
const TURN_ID_BYTE_COUNT = 4;

/** `clip` is set when `status` is `ready`. */
export type SpeechResult = SpeechMessage & { clip?: Clip };
export type TurnResult = Exclude<InterpreterServerMessage, { type: 'pong' | 'speech' }> | SpeechResult;

interface TurnSubscriber {
  onResult(result: TurnResult): void;
  onDisconnect(): void;
}

/** The interpreter's WebSocket. It connects on demand and routes each result to its turn. */
export class InterpreterConnection {
  private socket: WebSocket | null = null;
  /** Non-null while connecting. Its identity tells a connection attempt that it is still current. */
  private queuedFrames: (string | ArrayBuffer)[] | null = null;
  private readonly subscribersByTurnId = new Map<number, TurnSubscriber>();
  private nextTurnId = 1;
  /** A `speech` message whose clip is the next binary frame. */
  private pendingSpeech: SpeechMessage | null = null;
  private isAwaitingPong = false;
  private heartbeatId: ReturnType<typeof setInterval> | undefined;

  /** Connects ahead of the first turn and stays connected until `close`. */
  open(): void {
    void this.connect();
    this.heartbeatId = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  close(): void {
    clearInterval(this.heartbeatId);
    this.disconnect();
  }

  /** Returns the new turn's id. */
  registerTurn(subscriber: TurnSubscriber): number {
    this.subscribersByTurnId.set(this.nextTurnId, subscriber);
    return this.nextTurnId++;
  }

  unregisterTurn(turnId: number): void {
    this.subscribersByTurnId.delete(turnId);
  }

  sendMessage(message: InterpreterClientMessage): void {
    this.sendFrame(JSON.stringify(message));
  }

  sendAudio(turnId: number, samples: Int16Array): void {
    for (let start = 0; start < samples.length; start += MAX_FRAME_SAMPLE_COUNT) {
      const pcmBytes = new Uint8Array(toPcmBytes(samples.subarray(start, start + MAX_FRAME_SAMPLE_COUNT)));
      const frame = new ArrayBuffer(TURN_ID_BYTE_COUNT + pcmBytes.length);
      new DataView(frame).setUint32(0, turnId, true);
      new Uint8Array(frame).set(pcmBytes, TURN_ID_BYTE_COUNT);
      this.sendFrame(frame);
    }
  }

  /** Drops the socket and fails its turns. The next message opens a new socket. */
  disconnect(): void {
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.queuedFrames = null;
    this.pendingSpeech = null;
    this.isAwaitingPong = false;
    [...this.subscribersByTurnId.values()].forEach((subscriber) => subscriber.onDisconnect());
  }

  disconnectIfIdle(): void {
    if (this.subscribersByTurnId.size === 0) this.disconnect();
  }

  private async connect(): Promise<void> {
    if (this.socket || this.queuedFrames) return;
    const queuedFrames: (string | ArrayBuffer)[] = [];
    this.queuedFrames = queuedFrames;
    const socket = await openSocket('/interpreter').catch(() => null);
    if (this.queuedFrames !== queuedFrames) return socket?.close();
    if (!socket) return this.disconnect();

    this.socket = socket;
    socket.onopen = () => {
      this.queuedFrames = null;
      queuedFrames.splice(0).forEach((frame) => socket.send(frame));
    };
    socket.onmessage = (event) => this.handleFrame(event.data);
    socket.onclose = () => this.disconnect();
  }

  private sendFrame(frame: string | ArrayBuffer): void {
    void this.connect();
    if (this.queuedFrames) {
      this.queuedFrames.push(frame);
    } else {
      this.socket?.send(frame);
    }
  }

  /** Turns in flight have their own timeout, and their upload could delay the pong. */
  private sendHeartbeat(): void {
    if (this.subscribersByTurnId.size > 0) return;
    if (this.isAwaitingPong) this.disconnect();
    this.isAwaitingPong = true;
    this.sendMessage({ type: 'ping' });
  }

  private handleFrame(frame: string | ArrayBuffer): void {
    this.isAwaitingPong = false;
    if (typeof frame !== 'string') return this.handleClip(frame);

    const message: InterpreterServerMessage = JSON.parse(frame);
    if (message.type === 'speech' && message.status === 'ready') {
      this.pendingSpeech = message;
    } else if (message.type !== 'pong') {
      this.subscribersByTurnId.get(message.turnId)?.onResult(message);
    }
  }

  private handleClip(frame: ArrayBuffer): void {
    const speech = this.pendingSpeech;
    this.pendingSpeech = null;
    if (!speech?.mimeType) return;
    const clip: Clip = { kind: 'audio', bytes: new Uint8Array(frame), mimeType: speech.mimeType };
    this.subscribersByTurnId.get(speech.turnId)?.onResult({ ...speech, clip });
  }
}
