import { getTitleError, parsePrintRun } from './fieldRules';

it('rejects a title of only spaces', () => {
  expect(getTitleError('   ')).toBe('Give the sheet a title.');
});

it('accepts a title of 300 characters', () => {
  expect(getTitleError('a'.repeat(300))).toBeNull();
});

it('rejects a title of 301 characters', () => {
  expect(getTitleError('a'.repeat(301))).toContain('301 characters');
});

it.each([
  ['', null],
  ['250', 250],
  ['1,200', 1200],
  ['1.200', 1200],
  [' 1 200 ', 1200],
])('reads the print run "%s"', (text, expected) => {
  expect(parsePrintRun(text)).toEqual({ ok: true, value: expected });
});

it.each(['0', '-5', '2.5', 'many', '9'.repeat(20)])('rejects the print run "%s"', (text) => {
  expect(parsePrintRun(text).ok).toBe(false);
});
