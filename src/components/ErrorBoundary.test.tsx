import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) throw renderError;
  return <AppText>Content</AppText>;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe('ErrorBoundary', () => {
  it('reports a render error', () => {
    const onError = jest.fn();

    render(
      <ErrorBoundary onError={onError}>
        <Content shouldThrow />
      </ErrorBoundary>,
    );

    expect(onError).toHaveBeenCalledWith(renderError);
  });

  it('remounts its children on retry', () => {
    render(
      <ErrorBoundary>
        <Content shouldThrow />
      </ErrorBoundary>,
    );
    screen.rerender(
      <ErrorBoundary>
        <Content shouldThrow={false} />
      </ErrorBoundary>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
