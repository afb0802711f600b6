import { fakeDevice, flushPromises } from '../../../../test/audio/fakeDevice';
import { createClip } from '../../../../test/audio/signals';
import { type AudioRoute, chooseOutput, getAudioRoute, playbackQueue } from '..';

type Listener = 'wearer' | 'other';

function speakTo(listener: Listener) {
  const output = chooseOutput({ listener, isEarphoneMode: true, route: getAudioRoute() });
  if (output === 'textOnly') throw new Error(`No output for listener "${listener}"`);
  return playbackQueue.enqueue({ clip: createClip(listener), output });
}

async function getOutputDevice(listener: Listener) {
  void speakTo(listener);
  await fakeDevice.finishSound();
  return fakeDevice.playedSounds.findLast(({ content }) => content === listener)?.device;
}

beforeEach(() => fakeDevice.reset());

test('without earphones both directions use the loudspeaker', async () => {
  expect(await getOutputDevice('wearer')).toBe('loudspeaker');
  expect(await getOutputDevice('other')).toBe('loudspeaker');
});

test("earphones connected midway take only the wearer's direction", async () => {
  await getOutputDevice('wearer');
  fakeDevice.setEarphones(true);

  expect(await getOutputDevice('other')).toBe('loudspeaker');
  expect(await getOutputDevice('wearer')).toBe('earphones');
});

describe('when the earphones are unplugged during playback', () => {
  async function unplugDuringPlayback() {
    fakeDevice.setEarphones(true);
    const results = [speakTo('wearer'), speakTo('wearer')];
    await flushPromises();
    fakeDevice.setEarphones(false);
    return Promise.all(results);
  }

  test('playback stops and does not move to the loudspeaker', async () => {
    expect(await unplugDuringPlayback()).toEqual(['stopped', 'stopped']);
    expect(fakeDevice.playedSounds).toMatchObject([{ device: 'earphones', isStopped: true }]);
  });

  test('later turns play on the loudspeaker in both directions', async () => {
    await unplugDuringPlayback();
    expect(await getOutputDevice('wearer')).toBe('loudspeaker');
    expect(await getOutputDevice('other')).toBe('loudspeaker');
  });
});

test('a clip for absent earphones is not played', async () => {
  expect(await playbackQueue.enqueue({ clip: createClip('private'), output: 'earphones' })).toBe(
    'unavailable',
  );
  expect(fakeDevice.playedSounds).toEqual([]);
});

test('where the output cannot be switched, the other person reads the translation', () => {
  const route: AudioRoute = { earphones: 'unknown', canSwitchOutput: false };
  expect(chooseOutput({ listener: 'wearer', isEarphoneMode: true, route })).toBe('earphones');
  expect(chooseOutput({ listener: 'other', isEarphoneMode: true, route })).toBe('textOnly');
});

test('outside earphone mode the system selects the output', () => {
  const route: AudioRoute = { earphones: 'connected', canSwitchOutput: true };
  expect(chooseOutput({ listener: 'other', isEarphoneMode: false, route })).toBe('system');
});
