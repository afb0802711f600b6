import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeDevice } from '../../../test/audio/fakeDevice';
import {
  fakeServer,
  KOREAN_ANSWER,
  recordSpeech,
  settle,
  setUpUser,
  tearDownUser,
} from '../../../test/interpreter/session';
import { translateText } from '../../api/generated';
import { i18n, loadLocale } from '../../i18n/i18n';
import type { RootScreenProps } from '../../navigation/types';
import { refreshMicrophonePermission } from '../../services/audio';
import { toggleHandsFree } from '../../stores/interpreterStore';
import { FaceToFaceScreen } from './FaceToFaceScreen';

jest.mock('../../api/openSocket');
jest.mock('../../api/generated');
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const screenProps = {} as RootScreenProps<'FaceToFace'>;
const translateToKorean = i18n.getFixedT('ko');

const getOwnHalf = () => within(screen.getByTestId('half-own'));
const getFacingHalf = () => within(screen.getByTestId('half-facing'));

beforeEach(async () => {
  await setUpUser();
  await loadLocale('ko');
  render(<FaceToFaceScreen {...screenProps} />);
  await act(settle);
});
afterEach(() => act(tearDownUser));

async function addTurn(answer = KOREAN_ANSWER): Promise<void> {
  await act(async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(answer);
  });
}

it('shows the accuracy notice in the language of each half', () => {
  expect(getOwnHalf().getByText('기계 번역은 틀릴 수 있어요.')).toBeTruthy();
  expect(getFacingHalf().getByText('Machine translation can be wrong.')).toBeTruthy();
});

it('links to the settings when the microphone is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fakeDevice.isPermissionGranted = false;
  await act(() => recordSpeech('own'));

  fireEvent.press(getFacingHalf().getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
  expect(fakeDevice.isRecording).toBe(false);
});

it('removes the explanation once the microphone is allowed in the settings', async () => {
  fakeDevice.isPermissionGranted = false;
  await act(() => recordSpeech('own'));

  fakeDevice.isPermissionGranted = true;
  await act(refreshMicrophonePermission);

  expect(screen.queryByText('Microphone is off')).toBeNull();
});

it('warns on both halves when a number changed', async () => {
  await addTurn({ ...KOREAN_ANSWER, text: '15 mm', sentences: [{ text: '50 mm', hasNumberMismatch: true }] });

  expect(getOwnHalf().getByText(translateToKorean('interpreter.turn.numberWarning'))).toBeTruthy();
  expect(getFacingHalf().getByText(i18n.t('interpreter.turn.numberWarning'))).toBeTruthy();
});

it('says on both halves that a translation is being spoken', async () => {
  await addTurn();

  expect(getOwnHalf().getByText(translateToKorean('interpreter.status.speaking'))).toBeTruthy();
  expect(getFacingHalf().getByText('Speaking…')).toBeTruthy();
});

it('says on both halves that a call paused hands-free mode', async () => {
  await act(async () => {
    toggleHandsFree();
    await settle();
    await fakeDevice.receivePhoneCall();
  });

  expect(getOwnHalf().getByText(translateToKorean('interpreter.status.interrupted'))).toBeTruthy();
  expect(getFacingHalf().getByRole('button', { name: 'Resume' })).toBeTruthy();
});

it('checks the meaning by translating back without the glossary', async () => {
  jest.mocked(translateText).mockResolvedValue({ data: { translations: { ko: '안녕.' } } } as never);
  await addTurn();

  fireEvent.press(getOwnHalf().getByRole('button', { name: '뜻 확인' }));

  expect(await getOwnHalf().findByText('안녕.')).toBeTruthy();
  expect(translateText).toHaveBeenCalledWith({
    body: { text: 'Hello.', source: 'en', targets: ['ko'], applyTerms: false },
  });
});
