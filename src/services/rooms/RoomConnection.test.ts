import { buildUtterance } from '../../../test/rooms/builders';
import { FakeRoomSocket } from '../../../test/rooms/FakeRoomSocket';
import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  INITIAL_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  RoomConnection,
} from './RoomConnection';

function createConnection() {
  const sockets: FakeRoomSocket[] = [];
  const options = {
    openSocket: jest.fn(async (_lastUtteranceId: string | null) => {
      sockets.push(new FakeRoomSocket());
      return sockets[sockets.length - 1];
    }),
    onMessage: jest.fn(),
    onStatusChange: jest.fn(),
    onRefusal: jest.fn(),
  };
  return { connection: new RoomConnection(options), sockets, ...options };
}

async function createReadyConnection() {
  const fixture = createConnection();
  await fixture.connection.connect();
  fixture.sockets[0].receive({ type: 'ready' });
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('RoomConnection', () => {
  it('answers a ping', async () => {
    const { sockets } = await createReadyConnection();
    sockets[0].receive({ type: 'ping' });
    expect(sockets[0].sentMessages).toEqual([{ type: 'pong' }]);
  });

  it('sends nothing before the backlog has arrived', async () => {
    const { connection, sockets } = createConnection();
    await connection.connect();
    connection.send({ type: 'speechStart' });
    expect(sockets[0].sentMessages).toEqual([]);
  });

  it('resumes after the last live utterance', async () => {
    const { sockets, openSocket } = await createReadyConnection();
    sockets[0].receive({ type: 'utterance', utterance: buildUtterance({ id: 'live' }) });
    sockets[0].closeFromServer();
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
    expect(openSocket).toHaveBeenLastCalledWith('live');
  });

  it('resumes in the middle of an interrupted backlog', async () => {
    const { connection, sockets, openSocket } = createConnection();
    await connection.connect();
    sockets[0].receive({ type: 'backlog', utterances: ['a', 'b'].map((id) => buildUtterance({ id })) });
    sockets[0].closeFromServer();
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
    expect(openSocket).toHaveBeenLastCalledWith('b');
  });

  it('replaces a socket that has gone silent', async () => {
    const { sockets } = await createReadyConnection();
    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + INITIAL_RETRY_DELAY_MS);
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('keeps a socket that receives pings', async () => {
    const { sockets } = await createReadyConnection();
    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
    sockets[0].receive({ type: 'ping' });
    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
    expect(sockets[0].isClosed).toBe(false);
  });

  it('abandons a handshake that never completes', async () => {
    const { connection, sockets } = createConnection();
    await connection.connect();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(sockets[0].isClosed).toBe(true);
  });

  it('waits longer for a server that has accepted the handshake', async () => {
    const { connection, sockets } = createConnection();
    await connection.connect();
    sockets[0].onopen?.();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(sockets[0].isClosed).toBe(false);
  });

  it('doubles the retry delay up to the maximum', async () => {
    const { connection, openSocket } = createConnection();
    const attemptTimes: number[] = [];
    openSocket.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('offline');
    });
    await connection.connect();
    await jest.advanceTimersByTimeAsync(46_000);
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays).toEqual([500, 1_000, 2_000, 4_000, 8_000, MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS]);
  });

  it('resets the retry delay after a success', async () => {
    const { sockets } = await createReadyConnection();
    for (const index of [0, 1, 2]) {
      sockets[index].closeFromServer();
      await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
      sockets[index + 1].receive({ type: 'ready' });
    }
    expect(sockets).toHaveLength(4);
  });

  it('does not reconnect after a refusal', async () => {
    const { sockets, onRefusal } = await createReadyConnection();
    sockets[0].closeFromServer(4403, 'room_kicked');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(onRefusal).toHaveBeenCalledWith('room_kicked');
    expect(sockets).toHaveLength(1);
  });

  it('closes a socket that opens after close', async () => {
    const { connection, sockets } = createConnection();
    const connecting = connection.connect();
    connection.close();
    await connecting;
    expect(sockets[0].isClosed).toBe(true);
  });

  it('ignores late messages of a replaced socket', async () => {
    const { connection, sockets, onMessage } = await createReadyConnection();
    await connection.connect();
    onMessage.mockClear();
    sockets[0].receive({ type: 'utterance', utterance: buildUtterance() });
    expect(onMessage).not.toHaveBeenCalled();
  });
});
