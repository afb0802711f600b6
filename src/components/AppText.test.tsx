import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

describe('AppText', () => {
  it('underlines the given ranges', () => {
    render(<AppText underlinedRanges={[{ start: 10, end: 17 }]}>Check the welding first.</AppText>);

    expect(screen.getByTestId('underlined-text')).toHaveTextContent('welding');
  });

  it('keeps the text whole when ranges overlap or exceed it', () => {
    const ranges = [
      { start: 4, end: 99 },
      { start: 0, end: 7 },
    ];
    render(<AppText underlinedRanges={ranges}>welding rod</AppText>);

    expect(screen.getByText('welding rod')).toBeOnTheScreen();
  });

  it('writes Urdu right to left under a left-to-right interface', () => {
    render(<AppText language="ur">پلیٹ</AppText>);

    expect(screen.getByText(/پلیٹ/)).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
  });

  it('keeps a code and a measurement intact inside Urdu', () => {
    render(<AppText language="ur">براہ کرم B-12 پر 3.5 mm لگائیں</AppText>);

    expect(screen.getByText(/کرم B-12 پر \u20663\.5 mm\u2069 لگائیں/)).toBeOnTheScreen();
  });

  it('gives a stacked script a taller line and no letter spacing', () => {
    render(
      <AppText language="my" variant="translation">
        မြန်မာ
      </AppText>,
    );

    const style = StyleSheet.flatten(screen.getByText('မြန်မာ').props.style);
    expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(1.9);
    expect(style.letterSpacing).toBeUndefined();
  });
});
