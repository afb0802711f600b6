import { parseRoomCode } from './roomCode';

describe('parseRoomCode', () => {
  it.each([
    ['lower case', 'k7mq4x'],
    ['spaces and a hyphen', ' K7M - Q4X '],
    ['full-width characters', 'Ｋ７ＭＱ４Ｘ'],
    ['a web link', 'https://maju.example/join/K7MQ4X?source=qr'],
    ['an app link', 'maju://join/k7mq4x'],
    ['a link inside an invitation', 'Join my room: https://maju.example/join/K7MQ4X today'],
    ['a link pasted after typed characters', 'ABhttps://maju.example/join/K7MQ4X'],
    ['surplus characters', 'K7MQ4XZZ'],
  ])('reads the code from %s', (_description, input) => {
    expect(parseRoomCode(input)).toBe('K7MQ4X');
  });

  it('keeps an incomplete code', () => {
    expect(parseRoomCode('k7')).toBe('K7');
  });

  it('drops characters outside the code alphabet', () => {
    expect(parseRoomCode('0O1I가K')).toBe('K');
  });

  it('reads no code from an unrelated link', () => {
    expect(parseRoomCode('https://example.com/welcome')).toBe('');
  });
});
