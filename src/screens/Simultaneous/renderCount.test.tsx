import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { flushPromises } from '../../../test/audio/fakeDevice';
import { setUpSession, speakSentence } from '../../../test/simultaneousSession';
import { AppText } from '../../components/AppText';
import type { RootScreenProps } from '../../navigation/types';
import { captureLevels, startListening } from '../../stores/simultaneousStore';
import { resetUserStores } from '../../stores/userStores';
import { SimultaneousScreen } from './SimultaneousScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../components/AppText').AppText),
}));

const renderText = jest.mocked(AppText);
const recordCommit = jest.fn();
const ELAPSED_TIME = /^\d+:\d\d$/;

function getRenderedTexts(): string[] {
  return [...new Set(renderText.mock.calls.map(([{ children }]) => String(children)))];
}

beforeEach(async () => {
  await setUpSession();
  const props = { navigation: { goBack: jest.fn() } } as unknown as RootScreenProps<'Simultaneous'>;
  render(
    <Profiler id="screen" onRender={recordCommit}>
      <SimultaneousScreen {...props} />
    </Profiler>,
  );
  await act(flushPromises);
  await act(startListening);
  await act(speakSentence);
  await act(speakSentence);
  renderText.mockClear();
  recordCommit.mockClear();
});

afterEach(async () => {
  await act(async () => resetUserStores());
});

test('a new level renders no component', () => {
  expect(screen.getByTestId('level-meter', { includeHiddenElements: true })).toBeTruthy();

  act(() => [0.2, 0.9, 0.5].forEach(captureLevels.emit));

  expect(recordCommit).not.toHaveBeenCalled();
});

test('a new caption renders its row and the row that stops being the latest', async () => {
  await act(speakSentence);

  const texts = getRenderedTexts().filter((text) => !ELAPSED_TIME.test(text));
  expect(texts).toContain('Sentence 3.');
  expect(texts.filter((text) => !/(문장|Sentence) [23]\.$/.test(text))).toEqual([]);
});
