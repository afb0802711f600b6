import type { ParticipantResponse, RoomResponse, RoomUtterance } from '../../src/api/generated';
import type { LanguageCode } from '../../src/constants/languages';

export function buildParticipant(userId: string, language: LanguageCode): ParticipantResponse {
  return {
    userId,
    displayName: userId,
    language,
    role: userId === 'host' ? 'host' : 'member',
    isPresent: true,
  };
}

export function buildRoom(fields: Partial<RoomResponse> = {}): RoomResponse {
  return {
    id: 'room',
    hostId: 'host',
    title: 'Safety meeting',
    type: 'group',
    dialect: null,
    capacity: 4,
    maxCapacity: 4,
    state: 'open',
    callState: 'none',
    createdAt: '2027-01-11T00:00:00Z',
    endedAt: null,
    code: null,
    hostPlan: 'free',
    participants: [buildParticipant('host', 'ko'), buildParticipant('member', 'en')],
    fileCount: 0,
    ...fields,
  };
}

export function buildUtterance(fields: Partial<RoomUtterance> = {}): RoomUtterance {
  return {
    id: 'utterance',
    speakerId: 'host',
    speakerName: '민수',
    sourceLang: 'ko',
    text: '크레인은 열 시에 움직입니다.',
    translations: { en: 'The crane starts moving at ten.' },
    startedAt: '2027-01-11T00:00:00Z',
    durationMs: 2_000,
    ...fields,
  };
}
