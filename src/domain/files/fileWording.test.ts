import { formatFileSize } from './fileWording';

it.each([
  [420, '1\u00a0KB'],
  [12_000, '12\u00a0KB'],
  [3_440_000, '3.4\u00a0MB'],
  [1_250_000_001, '1.3\u00a0GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
