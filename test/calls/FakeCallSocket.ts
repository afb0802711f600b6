export class FakeCallSocket {
  OPEN = 1;
  readyState = 1;
  sentMessages = [];
  onmessage;
  onclose;

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  async deliverMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
    await jest.advanceTimersByTimeAsync(0);
  }
}
