import fc from 'fast-check';

import { formatLength, formatLengthValue, formatSize, parseLength } from './length';

const PARAMETERS = { seed: 1570, numRuns: 1000 };

describe('parseLength', () => {
  it.each([
    ['34.4', 344],
    ['34,4', 344],
    ['34.', 340],
    ['.5', 5],
    ['34.45', 345],
    ['2000', 20_000],
  ])('reads %j in centimeters as %i mm', (text, value) => {
    expect(parseLength(text, 'cm')).toEqual({ ok: true, value });
  });

  it.each(['13.5', '13 1/2', '13-1/2', '13½', '13 ½'])('reads %j in inches as 343 mm', (text) => {
    expect(parseLength(text, 'in')).toEqual({ ok: true, value: 343 });
  });

  it.each([
    ['344mm', 344],
    ['1,200 mm', 1200],
    ['1.2 m', 1200],
    ['13.5”', 343],
    ['2 feet', 610],
  ])('prefers the unit in %j to the default', (text, value) => {
    expect(parseLength(text, 'cm')).toEqual({ ok: true, value });
  });

  it.each([
    ['0', 'tooSmall'],
    ['2000.1', 'tooLarge'],
    ['', 'unreadable'],
    ['-3', 'unreadable'],
    ['131/2', 'unreadable'],
    ['1/0', 'unreadable'],
    ['34 x 49', 'unreadable'],
  ])('reports %j as %s', (text, code) => {
    expect(parseLength(text, 'cm')).toMatchObject({ ok: false, code });
  });

  it('refuses very long text', () => {
    expect(parseLength('1'.repeat(1_000_000), 'cm')).toMatchObject({ code: 'unreadable' });
  });

  it('never throws', () => {
    const texts = fc.oneof(
      fc.string({ unit: fc.constantFrom(...'019 .,/½m"') }),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parseLength(text, 'cm')).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('parses formatted centimeters back exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), (lengthMm) => {
        expect(parseLength(formatLength(lengthMm, 'cm'), 'in')).toEqual({
          ok: true,
          value: lengthMm,
        });
      }),
      PARAMETERS,
    );
  });

  it('parses formatted eighths of an inch back exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 6000 }), (eighthCount) => {
        const lengthMm = Math.round((eighthCount * 3175) / 1000);
        expect(parseLength(formatLength(lengthMm, 'in'), 'cm')).toEqual({
          ok: true,
          value: lengthMm,
        });
      }),
      PARAMETERS,
    );
  });
});

describe('formatLengthValue', () => {
  it.each([
    [344, 'cm', '34.4'],
    [340, 'cm', '34'],
    [344, 'in', '13 ½'],
    [304, 'in', '12'],
    [1, 'in', '⅛'],
  ] as const)('formats %i mm in %s as %s', (lengthMm, unit, expected) => {
    expect(formatLengthValue(lengthMm, unit)).toBe(expected);
  });
});

describe('formatSize', () => {
  it.each([
    [344, 495, '34.4 × 49.5 cm'],
    [344, null, '34.4 cm high'],
    [null, 495, '49.5 cm wide'],
    [null, null, null],
  ])('formats %j by %j as %j', (heightMm, widthMm, expected) => {
    expect(formatSize(heightMm, widthMm, 'cm')).toBe(expected);
  });
});
