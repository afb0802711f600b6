import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { HOLD_THRESHOLD_MS, type RecordMode } from '../hooks/useRecordGesture';
import { RecordButton } from './RecordButton';

function Recorder({ mode }: { mode?: RecordMode }) {
  const [isRecording, setIsRecording] = useState(false);
  return (
    <RecordButton
      mode={mode}
      isRecording={isRecording}
      accessibilityLabel={isRecording ? 'Stop' : 'Record'}
      onStart={() => setIsRecording(true)}
      onStop={() => setIsRecording(false)}
    />
  );
}

const getButton = () => screen.getByRole('button');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('RecordButton', () => {
  it('keeps recording after a tap', async () => {
    render(<Recorder />);

    await userEvent.press(getButton());

    expect(getButton()).toHaveAccessibleName('Stop');
  });

  it('stops on the second tap', async () => {
    render(<Recorder />);

    await userEvent.press(getButton());
    await userEvent.press(getButton());

    expect(getButton()).toHaveAccessibleName('Record');
  });

  it('records for as long as it is held', () => {
    render(<Recorder />);

    fireEvent(getButton(), 'pressIn');
    jest.advanceTimersByTime(HOLD_THRESHOLD_MS);
    expect(getButton()).toHaveAccessibleName('Stop');
    fireEvent(getButton(), 'pressOut');

    expect(getButton()).toHaveAccessibleName('Record');
  });

  it('stops on any release in hold mode', async () => {
    render(<Recorder mode="hold" />);

    await userEvent.press(getButton());

    expect(getButton()).toHaveAccessibleName('Record');
  });

  it('lets a screen reader start recording in hold mode', () => {
    render(<Recorder mode="hold" />);

    fireEvent.press(getButton());

    expect(getButton()).toHaveAccessibleName('Stop');
  });
});
