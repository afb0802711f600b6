import { render, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { LanguageScope } from './LanguageScope';

function SaveLabel() {
  const { t } = useTranslation();
  return <AppText>{t('common.save')}</AppText>;
}

test('a scope has its own language, and the interface keeps its', async () => {
  render(
    <>
      <SaveLabel />
      <LanguageScope language="ko">
        <SaveLabel />
      </LanguageScope>
    </>,
  );

  expect(await screen.findByText('저장')).toBeOnTheScreen();
  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('a scope follows a change of its language', async () => {
  const renderScope = (language: 'ko' | 'ar') => (
    <LanguageScope language={language}>
      <SaveLabel />
    </LanguageScope>
  );
  render(renderScope('ko'));

  screen.rerender(renderScope('ar'));

  // On Android AppText prefixes a right-to-left mark, so the match is not exact.
  expect(await screen.findByText('حفظ', { exact: false })).toBeOnTheScreen();
});
