import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PermissionDenied } from './PermissionDenied';

describe('PermissionDenied', () => {
  it.each([false, true])('links to the system settings (isCompact: %s)', (isCompact) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue().mockClear();
    render(<PermissionDenied permission="microphone" isCompact={isCompact} />);

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
