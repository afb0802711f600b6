import { buildExchange } from '../../../test/companionRecords';
import { fetchStream, type StreamResponse } from '../../api/fetchStream';
import type { ReplyEvent } from '../../api/generated';
import { streamReply } from './streamReply';

jest.mock('../../api/fetchStream');

const EXCHANGE = buildExchange(1);

function respondWith(read: (signal: AbortSignal) => Promise<unknown>): void {
  jest.mocked(fetchStream).mockImplementation(async (_path, request) => {
    const body = { getReader: () => ({ read: () => read(request!.signal!) }) };
    return { body } as unknown as StreamResponse;
  });
}

/** Delivers `events` one byte at a time, which splits every event and every multibyte character. */
function respondWithEvents(events: ReplyEvent[]): void {
  const bytes = [...Buffer.from(events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''))];
  respondWith(async () =>
    bytes.length > 0 ? { value: Uint8Array.from(bytes.splice(0, 1)) } : { done: true },
  );
}

afterEach(() => jest.useRealTimers());

test('reports the growing text and resolves with the exchange', async () => {
  respondWithEvents([{ type: 'delta', text: '안녕' }, { type: 'delta', text: '하세요' }, EXCHANGE]);
  const texts: string[] = [];

  const exchange = await streamReply({ text: 'Hi' }, (text) => texts.push(text));

  expect(texts).toEqual(['안녕', '안녕하세요']);
  expect(exchange).toEqual(EXCHANGE);
});

test('rejects with the code of a failure event', async () => {
  respondWithEvents([{ type: 'failure', code: 'engine_timeout' }]);

  await expect(streamReply({ text: 'Hi' }, jest.fn())).rejects.toMatchObject({ code: 'engine_timeout' });
});

test('rejects a stream that ends before the exchange', async () => {
  respondWithEvents([{ type: 'delta', text: 'Hel' }]);

  await expect(streamReply({ text: 'Hi' }, jest.fn())).rejects.toMatchObject({ code: 'network' });
});

test('times out on a stalled connection', async () => {
  jest.useFakeTimers();
  respondWith((signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));

  const error = streamReply({ text: 'Hi' }, jest.fn()).catch((failure) => failure);
  await jest.runAllTimersAsync();

  expect(await error).toMatchObject({ code: 'timeout' });
});
