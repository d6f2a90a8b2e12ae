import { compareKeys, getSortKey } from './sortKey';

describe('getSortKey', () => {
  it('ignores case and accents', () => {
    expect(getSortKey('ÎLE de Ré')).toBe(getSortKey('ile de re'));
  });

  it.each(['[Africa', '“Africa', '… Africa', '¿Africa'])(
    'ignores the leading punctuation of %j',
    (text) => {
      expect(getSortKey(text)).toBe('africa');
    },
  );

  it('keeps u/v and i/j apart', () => {
    expect(getSortKey('Java Insula')).toBe('java insula');
  });

  it('keeps letters of other scripts', () => {
    expect(getSortKey('Карта')).toBe('карта');
  });
});

describe('compareKeys', () => {
  it('orders strings ascending', () => {
    expect(['europa', 'africa', 'asia'].sort(compareKeys)).toEqual(['africa', 'asia', 'europa']);
  });

  it('orders numbers by value', () => {
    expect([10, 9, 100].sort(compareKeys)).toEqual([9, 10, 100]);
  });

  it('returns 0 for equal keys', () => {
    expect(compareKeys('asia', 'asia')).toBe(0);
  });
});
