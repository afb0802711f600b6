import { buildExchange, buildMessage } from '../../../test/companionRecords';
import { buildMemory } from '../../../test/syncRecords';
import { buildChatRows } from './chatRows';

const { message, reply } = buildExchange(1);

function buildRows(content: Partial<Parameters<typeof buildChatRows>[0]>) {
  return buildChatRows({
    messages: [],
    outgoingMessages: [],
    activeMessageId: null,
    memories: [],
    ...content,
  });
}

test('a memory follows the reply to its message', () => {
  const memories = [buildMemory({ sourceMessageId: message.id }), buildMemory()];

  const rows = buildRows({ messages: [message, reply, buildMessage(3)], memories });

  expect(rows.map(({ type }) => type)).toEqual(['day', 'own', 'reply', 'memory', 'own']);
});

test('each day has one label', () => {
  const rows = buildRows({
    messages: [message, reply, buildMessage(3, { createdAt: '2027-01-13T12:00:00Z' })],
  });

  expect(rows.filter(({ type }) => type === 'day')).toHaveLength(2);
});

test('a message without a reply is unanswered', () => {
  expect(buildRows({ messages: [message] }).at(-1)).toMatchObject({ isUnanswered: true });
});

test('the message being answered is followed by the typing row', () => {
  expect(buildRows({ messages: [message], activeMessageId: message.id }).slice(1)).toMatchObject([
    { isUnanswered: false },
    { type: 'typing' },
  ]);
});

test('an outgoing message that the server has stored appears once', () => {
  const rows = buildRows({ messages: [message], outgoingMessages: [{ ...message, image: null }] });

  expect(rows.filter(({ type }) => type === 'own')).toHaveLength(1);
});
