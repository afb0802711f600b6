import { fakeDevice, flushPromises } from '../../../../test/audio/fakeDevice';
import { createClip } from '../../../../test/audio/signals';
import { type Clip, playbackQueue } from '..';

const getPlayedContents = () => fakeDevice.playedSounds.map(({ content }) => content);

beforeEach(() => fakeDevice.reset());

afterEach(async () => {
  playbackQueue.stop();
  await flushPromises();
});

test('clips play one at a time, in order', async () => {
  const firstResult = playbackQueue.enqueue({ clip: createClip('first') });
  void playbackQueue.enqueue({ clip: { kind: 'phoneVoice', text: 'second', locale: 'en-US' } });
  await flushPromises();
  expect(getPlayedContents()).toEqual(['first']);

  await fakeDevice.finishSound();
  expect(await firstResult).toBe('finished');
  expect(getPlayedContents()).toEqual(['first', 'second']);
});

test('a clip that loads slowly keeps its position', async () => {
  let finishLoading = (_clip: Clip) => {};
  void playbackQueue.enqueue({ clip: new Promise<Clip>((resolve) => (finishLoading = resolve)) });
  void playbackQueue.enqueue({ clip: createClip('second') });
  await flushPromises();
  finishLoading(createClip('first'));
  await fakeDevice.finishSound();
  expect(getPlayedContents()).toEqual(['first', 'second']);
});

test('a clip that fails to load does not block the next one', async () => {
  const result = playbackQueue.enqueue({ clip: Promise.reject(new Error('timeout')) });
  void playbackQueue.enqueue({ clip: createClip('second') });
  await flushPromises();
  expect(await result).toBe('failed');
  expect(getPlayedContents()).toEqual(['second']);
});

test('stopping a group stops its clips and no others', async () => {
  const results = ['a1', 'a2'].map((content) =>
    playbackQueue.enqueue({ clip: createClip(content), groupId: 'a' }),
  );
  void playbackQueue.enqueue({ clip: createClip('b1'), groupId: 'b' });
  await flushPromises();
  playbackQueue.stop('a');
  await flushPromises();

  expect(await Promise.all(results)).toEqual(['stopped', 'stopped']);
  expect(fakeDevice.playedSounds).toMatchObject([
    { content: 'a1', isStopped: true },
    { content: 'b1', isStopped: false },
  ]);
});

test('the active playback names the group that is playing', async () => {
  void playbackQueue.enqueue({ clip: createClip('first'), groupId: 'a' });
  await flushPromises();
  expect(playbackQueue.getActive()).toMatchObject({ groupId: 'a' });

  await fakeDevice.finishSound();
  expect(playbackQueue.getActive()).toBeNull();
});

test('subscribers are notified only after the sound has started', async () => {
  const soundCounts: number[] = [];
  const unsubscribe = playbackQueue.subscribe(() => soundCounts.push(fakeDevice.playedSounds.length));
  void playbackQueue.enqueue({ clip: createClip('first') });
  await flushPromises();
  unsubscribe();

  expect(soundCounts).toEqual([1]);
});
