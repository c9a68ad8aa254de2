import { formatTimecode } from '@/lib/time-format';

test.each([
  [5.28, 1, '0:05.3'],
  [59.96, 1, '1:00.0'],
  [600, 0, '10:00'],
])('%f s with %i fraction digits is %s', (seconds, fractionDigits, expectedText) => {
  expect(formatTimecode(seconds, fractionDigits)).toBe(expectedText);
});
