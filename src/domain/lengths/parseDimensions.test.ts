import fc from 'fast-check';

import { formatSize } from './length';
import { type DimensionOptions, parseDimensions } from './parseDimensions';

const PARAMETERS = { seed: 1570, numRuns: 1000 };

/** Returns the image and sheet sizes as "HxW" in millimeters, or the error code. */
function readSizes(text: string, options?: DimensionOptions): (string | null)[] | string {
  const result = parseDimensions(text, options);
  if (!result.ok) return result.code;
  return [result.value.image, result.value.sheet].map(
    (size) => size && `${size.heightMm}x${size.widthMm}`,
  );
}

describe('parseDimensions', () => {
  it.each([
    ['34.4 x 49.5 cm.', '344x495'],
    ['34,4 × 49,5 cm', '344x495'],
    ['344x495mm', '344x495'],
    ['45 x 69 centimeters', '450x690'],
    ['13 1/2 x 19¼ in', '343x489'],
    ['13.5" x 19.25"', '343x489'],
    ['4 x 6 ft', '1219x1829'],
    ['mm 340x490', '340x490'],
    ['34 x 49 (cm)', '340x490'],
    ['Groot 34-49 cm', '340x490'],
    ['Height: 34 cm, Width: 49 cm', '340x490'],
    ['49 cm wide by 34 cm high', '340x490'],
    ['49 x 34 cm (W x H)', '340x490'],
    ['34 x 49 cm (13 1/2 x 19 1/4 in)', '340x490'],
    ['1 map on 2 sheets ; 34 x 49 cm., folded to 17 x 12 cm., in portfolio 20 x 15 cm.', '340x490'],
    ['48 cm. in diam.', '480x480'],
  ])('reads %j as an image of %s mm', (text, image) => {
    expect(readSizes(text)).toEqual([image, null]);
  });

  it.each([
    ['1 map : col. ; 44 x 86 cm., on sheet 77 x 102 cm.', '440x860', '770x1020'],
    ['on sheet 59 x 79 cm.', null, '590x790'],
    ['Sheet: 40 x 55 cm; Image: 34 x 49 cm', '340x490', '400x550'],
    ['34 x 49 cm (plate), 40 x 55 cm (sheet)', '340x490', '400x550'],
    ['34 x 49, on sheet 40 x 55 cm', '340x490', '400x550'],
    ['2 hemispheres each 21 cm. in diam., on sheet 40 x 55 cm.', null, '400x550'],
    ['102 x 87 cm., sheets 60 x 73 cm. and 57 x 59 cm.', '1020x870', null],
  ])('separates the image from the sheet in %j', (text, image, sheet) => {
    expect(readSizes(text)).toEqual([image, sheet]);
  });

  it('applies defaultUnit to a size without a unit', () => {
    expect(readSizes('344 x 495', { defaultUnit: 'mm' })).toEqual(['344x495', null]);
  });

  it('prefers the unit in the text to defaultUnit', () => {
    expect(readSizes('34 x 49 cm', { defaultUnit: 'in' })).toEqual(['340x490', null]);
  });

  it('swaps the sides for the order widthFirst', () => {
    expect(readSizes('49 x 34 cm', { order: 'widthFirst' })).toEqual(['340x490', null]);
  });

  it.each([
    ['folio', 'unreadable'],
    ['30-33 x 462 cm', 'unreadable'],
    ['53.3 x 75 5 cm', 'unreadable'],
    ['4 ft 2 in x 6 ft', 'unreadable'],
    ['34 x 49', 'missingUnit'],
    ['42 x 45 cm and 88 x 90 cm', 'multipleSizes'],
    ['0 x 49 cm', 'tooSmall'],
    ['55 x 76 m', 'tooLarge'],
  ])('reports %j as %s', (text, code) => {
    expect(readSizes(text)).toBe(code);
  });

  it('refuses very long text', () => {
    expect(readSizes('34 x 49 cm, '.repeat(100_000))).toBe('unreadable');
  });

  it('never throws', () => {
    const fragments = fc.constantFrom(
      '34',
      '0',
      '.',
      '/',
      '½',
      ' ',
      ' x ',
      'cm',
      '"',
      'sheet',
      '(',
    );
    const texts = fc.oneof(fc.string({ unit: fragments }), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parseDimensions(text)).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('parses a formatted size back exactly', () => {
    const lengths = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(lengths, lengths, (heightMm, widthMm) => {
        const text = formatSize(heightMm, widthMm, 'cm') ?? '';
        expect(readSizes(text)).toEqual([`${heightMm}x${widthMm}`, null]);
      }),
      PARAMETERS,
    );
  });
});
