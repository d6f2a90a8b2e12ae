import { formatTitleList } from './backupWording';

it('names the first of several titles and counts the others', () => {
  expect(formatTitleList(['Islandia', 'Guiana', 'Italia'])).toBe('“Islandia” and 2 other sheets');
});
