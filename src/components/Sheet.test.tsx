import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

function OpenSheet({ hasUnsavedChanges = false }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      isVisible={isVisible}
      title="Title"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={() => setIsVisible(false)}
    >
      <AppText>Content</AppText>
    </Sheet>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function waitUntilUnmounted() {
  await waitFor(() => expect(screen.toJSON()).toBeNull());
}

describe('Sheet', () => {
  it('closes from its close button', async () => {
    render(<OpenSheet />);

    pressButton('Close');

    await waitUntilUnmounted();
  });

  it('closes on the system back action', async () => {
    render(<OpenSheet />);

    fireEvent(screen.getByText('Content'), 'requestClose');

    await waitUntilUnmounted();
  });

  it('stays open when the user keeps unsaved changes', () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('closes when the user discards unsaved changes', async () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');
    pressButton('Discard');

    await waitUntilUnmounted();
  });
});
