import { MAX_ROW_COUNT } from './rejections';
import { hashCells } from './rowHash';

it('gives MAX_ROW_COUNT similar rows distinct hashes', () => {
  const hashes = Array.from({ length: MAX_ROW_COUNT }, (_, index) =>
    hashCells(['Map', `${index}`]),
  );

  expect(new Set(hashes).size).toBe(MAX_ROW_COUNT);
});

it('depends on where one cell ends and the next begins', () => {
  expect(hashCells(['ab', 'c'])).not.toBe(hashCells(['a', 'bc']));
});

it('keeps the value that stored items rely on', () => {
  expect(hashCells(['Islandia', '1590'])).toBe('5552ae0f7e83016b');
});
