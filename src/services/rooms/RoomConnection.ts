import type { RoomClientMessage, RoomServerMessage } from '../../api/generated';

/** The server pings every 10 s, so this is two missed pings and a margin. */
export const HEARTBEAT_TIMEOUT_MS = 25_000;
export const CONNECT_TIMEOUT_MS = 10_000;
export const INITIAL_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 15_000;

/** Kicked; not found; ended, left or full. Reconnecting cannot change these. */
const FINAL_CLOSE_CODES = [4403, 4404, 4409];

export type RoomSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** `connected` starts once the backlog has arrived; `closed` is final. */
export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'closed';

interface RoomConnectionOptions {
  /** Opens a socket that resumes after `lastUtteranceId`, or from the start when it is null. */
  openSocket: (lastUtteranceId: string | null) => Promise<RoomSocket>;
  onMessage: (message: RoomServerMessage) => void;
  onStatusChange: (status: ConnectionStatus) => void;
  /** The server closed the socket for good, with `errorCode` as the reason. */
  onRefusal: (errorCode: string) => void;
}

export function getRoomSocketPath(roomId: string, lastUtteranceId: string | null): string {
  return `/rooms/${roomId}/socket${lastUtteranceId ? `?after=${lastUtteranceId}` : ''}`;
}

/** Keeps one room socket open: detects a dead connection, reconnects with backoff and resumes. */
export class RoomConnection {
  private socket: RoomSocket | null = null;
  private status: ConnectionStatus = 'connecting';
  private lastUtteranceId: string | null = null;
  private failureCount = 0;
  /** Incremented to invalidate a pending `openSocket` call. */
  private attemptId = 0;
  /** The heartbeat timeout while there is a socket, and the retry delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RoomConnectionOptions) {}

  /** Connects now, replacing the current socket and skipping any retry delay. */
  async connect(): Promise<void> {
    if (this.status === 'closed') {
      return;
    }
    this.discardSocket();
    if (this.status === 'connected') {
      this.setStatus('reconnecting');
    }
    const attemptId = this.attemptId;
    this.timer = setTimeout(() => this.scheduleRetry(), CONNECT_TIMEOUT_MS);
    const socket = await this.options.openSocket(this.lastUtteranceId).catch(() => null);
    if (attemptId !== this.attemptId) {
      socket?.close();
    } else if (socket) {
      this.socket = socket;
      // After the handshake a busy server is worth waiting for; reconnecting would only add to its load.
      socket.onopen = () => this.restartHeartbeatTimer();
      socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data) as RoomServerMessage);
      socket.onclose = (event) => this.handleClose(event);
    } else {
      this.scheduleRetry();
    }
  }

  /** Sends `message` if connected. The caller repeats what matters after the next `ready` message. */
  send(message: RoomClientMessage): void {
    if (this.status === 'connected') {
      this.socket?.send(JSON.stringify(message));
    }
  }

  close(): void {
    this.discardSocket();
    this.setStatus('closed');
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleRetry(), HEARTBEAT_TIMEOUT_MS);
  }

  private handleMessage(message: RoomServerMessage): void {
    this.restartHeartbeatTimer();
    switch (message.type) {
      case 'ping':
        // The server drives the heartbeat because Android suspends timers in the background.
        this.send({ type: 'pong' });
        return;
      case 'backlog':
        this.lastUtteranceId = message.utterances.at(-1)?.id ?? this.lastUtteranceId;
        break;
      case 'utterance':
        this.lastUtteranceId = message.utterance.id;
        break;
      case 'ready':
        this.failureCount = 0;
        this.setStatus('connected');
        break;
    }
    this.options.onMessage(message);
  }

  private handleClose({ code, reason }: CloseEvent): void {
    if (FINAL_CLOSE_CODES.includes(code)) {
      this.close();
      this.options.onRefusal(reason);
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.discardSocket();
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnections of all clients of a failed server process.
    this.timer = setTimeout(() => void this.connect(), delayMs * (0.5 + Math.random() / 2));
    this.setStatus('reconnecting');
  }

  private discardSocket(): void {
    clearTimeout(this.timer);
    this.attemptId += 1;
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.options.onStatusChange(status);
    }
  }
}
