import type { RoomClientMessage, RoomServerMessage } from '../../src/api/generated';
import type { RoomSocket } from '../../src/services/rooms/RoomConnection';

/** A room socket whose server side the test plays. */
export class FakeRoomSocket implements RoomSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  isClosed = false;
  readonly sentMessages: RoomClientMessage[] = [];

  send(frame: unknown): void {
    this.sentMessages.push(JSON.parse(String(frame)));
  }

  close(): void {
    this.isClosed = true;
  }

  receive(...messages: RoomServerMessage[]): void {
    messages.forEach((message) => this.onmessage?.({ data: JSON.stringify(message) } as MessageEvent));
  }

  closeFromServer(code = 1006, reason = ''): void {
    this.onclose?.({ code, reason } as CloseEvent);
  }

  listSentUtterances() {
    return this.sentMessages.filter((message) => message.type === 'utterance');
  }
}
