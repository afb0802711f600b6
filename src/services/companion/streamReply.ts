import { ApiError } from '../../api/ApiError';
import { fetchStream, type StreamResponse } from '../../api/fetchStream';
import type { CompanionExchange, CompanionMessageCreate, ReplyEvent } from '../../api/generated';

/** Longer than the server's own engine timeout, so that it fires only on a dead connection. */
const IDLE_TIMEOUT_MS = 25_000;
const EVENT_SEPARATOR = '\n\n';
const DATA_PREFIX = 'data: ';

/** Sends `message`, reports the reply's text as it grows, and resolves with the stored exchange. */
export async function streamReply(
  message: CompanionMessageCreate,
  onText: (text: string) => void,
): Promise<CompanionExchange> {
  const controller = new AbortController();
  const response = await fetchStream('/companion/messages', {
    method: 'POST',
    headers: { Accept: 'text/event-stream', 'Content-Type': 'application/json' },
    body: JSON.stringify(message),
    signal: controller.signal,
  });

  let text = '';
  for await (const event of readEvents(response, controller)) {
    if (event.type === 'exchange') return event;
    if (event.type === 'failure') throw new ApiError(event.code);
    text += event.text;
    onText(text);
  }
  throw new ApiError('network');
}

async function* readEvents(
  response: StreamResponse,
  controller: AbortController,
): AsyncGenerator<ReplyEvent> {
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let incompleteEvent = '';
  while (reader) {
    const timeout = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    const chunk = await reader
      .read()
      .catch(() => Promise.reject(new ApiError(controller.signal.aborted ? 'timeout' : 'network')))
      .finally(() => clearTimeout(timeout));
    if (chunk.done) return;

    const events = (incompleteEvent + decoder.decode(chunk.value, { stream: true })).split(EVENT_SEPARATOR);
    incompleteEvent = events.pop() ?? '';
    for (const event of events.filter((candidate) => candidate.startsWith(DATA_PREFIX))) {
      yield JSON.parse(event.slice(DATA_PREFIX.length)) as ReplyEvent;
    }
  }
}
