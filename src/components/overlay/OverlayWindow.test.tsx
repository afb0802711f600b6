import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { withSystemDialog } from '../../services/feedback/systemDialog';
import { OverlayWindow } from './OverlayWindow';

function renderOverlay() {
  render(
    <OverlayWindow accessibilityLabel="Files" isCovered={false} onRequestClose={jest.fn()}>
      <Text>Add a file</Text>
    </OverlayWindow>,
  );
}

test('only iOS hides an overlay while a system dialog is open', () => {
  renderOverlay();

  act(() => void withSystemDialog(() => new Promise(() => undefined)));

  expect(screen.queryAllByText('Add a file')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('an overlay is visible again after a system dialog fails', async () => {
  renderOverlay();

  await act(() => withSystemDialog(() => Promise.reject(new Error('Picker failed'))).catch(() => undefined));

  expect(screen.getByText('Add a file')).toBeVisible();
});
