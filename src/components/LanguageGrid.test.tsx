import { fireEvent, render, screen } from '@testing-library/react-native';

import { LanguageGrid, type LanguageGridProps } from './LanguageGrid';

function renderGrid(props: Partial<LanguageGridProps> = {}) {
  render(<LanguageGrid selectedLanguage="th" onSelect={jest.fn()} {...props} />);
}

describe('LanguageGrid', () => {
  it('lists the selected language first', () => {
    renderGrid();

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  it.each(['Vietnamese', 'Tiếng Việt', 'tieng viet'])('finds Vietnamese by "%s"', (query) => {
    renderGrid();

    fireEvent.changeText(screen.getByLabelText('Search 24 languages'), query);

    expect(screen.getByRole('radio')).toHaveAccessibleName('Tiếng Việt, Vietnamese');
  });

  it('reports the chosen language', () => {
    const onSelect = jest.fn();
    renderGrid({ onSelect });

    fireEvent.press(screen.getByRole('radio', { name: /Korean/ }));

    expect(onSelect).toHaveBeenCalledWith('ko');
  });

  it('includes a note in the accessible name', () => {
    renderGrid({ getNotes: (language) => (language === 'mn' ? ['textOnly'] : []) });

    expect(screen.getByRole('radio', { name: /Text only/ })).toHaveTextContent(/Mongolian/);
  });
});
