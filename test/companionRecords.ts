import type { CompanionExchange, CompanionMessageResponse } from '../src/api/generated';

export function buildMessage(
  sequence: number,
  fields: Partial<CompanionMessageResponse> = {},
): CompanionMessageResponse {
  return {
    id: `message-${sequence}`,
    sequence,
    role: 'user',
    text: `Message ${sequence}`,
    language: 'en',
    replyToId: null,
    imageUrl: null,
    audioUrl: null,
    songId: null,
    createdAt: '2027-01-11T12:00:00Z',
    ...fields,
  };
}

export function buildExchange(
  sequence: number,
  fields: Partial<CompanionMessageResponse> = {},
): CompanionExchange {
  const message = buildMessage(sequence, fields);
  return {
    type: 'exchange',
    message,
    reply: buildMessage(sequence + 1, { role: 'ai', replyToId: message.id }),
  };
}
