import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildTerm } from '../../../../test/syncRecords';
import { TermSheet } from './TermSheet';

function renderSheet({ isStored = true } = {}) {
  const onSubmit = jest.fn().mockResolvedValue(isStored);
  const onClose = jest.fn();
  render(
    <TermSheet
      isVisible
      title="Add a term"
      initialDraft={{ sourceLang: 'ko', sourceText: '', targetLang: 'en', targetText: '', note: null }}
      otherTerms={[buildTerm('glossary', { sourceText: '용접' })]}
      onSubmit={onSubmit}
      onClose={onClose}
    />,
  );
  return { onSubmit, onClose };
}

async function saveTerm(sourceText: string, targetText: string) {
  fireEvent.changeText(screen.getByLabelText('Term'), sourceText);
  fireEvent.changeText(screen.getByLabelText('Translation'), targetText);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

describe('TermSheet', () => {
  it('submits a trimmed term and closes', async () => {
    const { onSubmit, onClose } = renderSheet();

    await saveTerm(' 갑판 ', 'deck');

    expect(onSubmit).toHaveBeenCalledWith({
      sourceLang: 'ko',
      sourceText: '갑판',
      targetLang: 'en',
      targetText: 'deck',
      note: null,
    });
    expect(onClose).toHaveBeenCalled();
  });

  it.each([
    ['갑판', ' ', 'The translation is missing.'],
    ['용접', 'weld', 'This term is already listed.'],
  ])('refuses "%s" = "%s" with "%s"', async (sourceText, targetText, expectedError) => {
    const { onSubmit } = renderSheet();

    await saveTerm(sourceText, targetText);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('keeps the typed text when the device cannot store it', async () => {
    const { onClose } = renderSheet({ isStored: false });

    await saveTerm('갑판', 'deck');

    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Term')).toHaveDisplayValue('갑판');
  });
});
