import { isolateNumericRuns } from './textDirection';

test('a time with a no-break space is isolated as one run', () => {
  expect(isolateNumericRuns('6:16\u00A0AM')).toBe('\u20666:16\u00A0AM\u2069');
});

test('a separator after Latin text is marked right to left', () => {
  expect(isolateNumericRuns('Dock 3 · 2 اصطلاحات')).toBe('Dock 3\u200F · 2 اصطلاحات');
});
