import { fireEvent, render, screen } from '@testing-library/react-native';

import { LanguageGrid, type LanguageGridProps } from './LanguageGrid';

async function renderGrid(props: Partial<LanguageGridProps> = {}) {
  render(<LanguageGrid selectedLanguage="th" onSelect={jest.fn()} {...props} />);
  await screen.findAllByRole('radio');
}

describe('LanguageGrid', () => {
  it('lists the selected language first', async () => {
    await renderGrid();

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  it.each(['Vietnamese', 'Tiếng Việt', 'tieng viet'])('finds Vietnamese by "%s"', async (query) => {
    await renderGrid();

    fireEvent.changeText(screen.getByLabelText('Search 24 languages'), query);

    expect(screen.getByRole('radio')).toHaveAccessibleName('Tiếng Việt, Vietnamese');
  });

  it('reports the chosen language', async () => {
    const onSelect = jest.fn();
    await renderGrid({ onSelect });

    fireEvent.press(screen.getByRole('radio', { name: /Korean/ }));

    expect(onSelect).toHaveBeenCalledWith('ko');
  });

  it('includes a note in the accessible name', async () => {
    await renderGrid({ getNotes: (language) => (language === 'mn' ? ['textOnly'] : []) });

    expect(screen.getByRole('radio', { name: /Text only/ })).toHaveTextContent(/Mongolian/);
  });
});
