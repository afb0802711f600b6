import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { dismissToast, showToast } from '../services/feedback/toasts';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './ToastHost';

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
});
afterEach(() => jest.useRealTimers());

describe('ToastHost', () => {
  it('shows a toast until its timeout', () => {
    render(<ToastHost />);

    act(() => showToast({ message: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('runs the action and dismisses the toast', () => {
    const onPress = jest.fn();
    render(<ToastHost />);
    act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('shows a toast once while an overlay is open', () => {
    render(
      <>
        <ToastHost />
        <ConfirmDialog
          isVisible
          title="Title"
          confirmLabel="Confirm"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
        />
      </>,
    );

    act(() => showToast({ message: 'Saved' }));

    expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
  });
});
