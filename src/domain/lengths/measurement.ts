import type { ParseResult } from '@/domain/parseResult';
import { foldText } from '@/domain/text/foldText';

const MAX_LENGTH_MM = 20_000;

export type MeasurementUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

const MICROMETERS_PER_UNIT: Record<MeasurementUnit, number> = {
  mm: 1_000,
  cm: 10_000,
  m: 1_000_000,
  in: 25_400,
  ft: 304_800,
};

const UNIT_SPELLINGS: [MeasurementUnit, RegExp][] = [
  ['mm', /\b(?:mms?|mill?imet(?:er|re|ro)s?)\b\.?/g],
  ['cm', /\b(?:cms?|centimet(?:er|re|ro)s?)\b\.?/g],
  ['m', /\b(?:m|met(?:er|re)s?)\b\.?/g],
  ['in', /\b(?:ins?|inch|inches|zoll|pouces)\b\.?|"|''/g],
  ['ft', /\b(?:ft|foot|feet)\b\.?/g],
];

/** Regular expression source for "13 1/2", "13-1/2", "1/2", "34.4", "34,4" or ".5". */
export const QUANTITY_PATTERN = '(?:\\d+[ -])?\\d+/\\d+|\\d+(?:[.,]\\d+)?|\\B[.,]\\d+';
/** Regular expression source for a unit in the output of `normalizeMeasurementText`. */
export const UNIT_PATTERN = '(?:mm|cm|m|in|ft)\\b';
const NUMBER_WITH_UNIT = new RegExp(`\\d[.,]? (${UNIT_PATTERN})`);

export function isMeasurementUnit(text: string | undefined): text is MeasurementUnit {
  return UNIT_SPELLINGS.some(([unit]) => unit === text);
}

/** Rewrites `text` in ASCII with standard units: `19¼″×2cms.` becomes "19 1/4 in x 2 cm". */
export function normalizeMeasurementText(text: string): string {
  const symbolsReplaced = text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[“”″]/g, '"')
    .replace(/[×✕*]/g, ' x ');
  let normalizedText = foldText(symbolsReplaced)
    .replace(/(\d)(?=[a-z])/g, '$1 ')
    .replace(/([a-z]\.?)(?=\d)/g, '$1 ')
    .replace(/\b(mm|cm|in)x\b/g, '$1 x');
  for (const [unit, spelling] of UNIT_SPELLINGS) {
    normalizedText = normalizedText.replace(spelling, ` ${unit} `);
  }
  return normalizedText.replace(/\s+/g, ' ').trim();
}

/** Returns the first unit that follows a number in `text`. */
export function findStatedUnit(text: string): MeasurementUnit | null {
  const unit = NUMBER_WITH_UNIT.exec(normalizeMeasurementText(text))?.[1];
  return isMeasurementUnit(unit) ? unit : null;
}

/** Returns null for an improper fraction: "131/2" is a mistyped "13 1/2", not 65.5. */
function parseQuantity(quantityText: string, unit: MeasurementUnit): number | null {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(quantityText);
  if (fraction) {
    const numerator = Number(fraction[2]);
    const denominator = Number(fraction[3]);
    return numerator < denominator ? Number(fraction[1] ?? 0) + numerator / denominator : null;
  }
  // No sheet is measured in micrometers, so "1,200 mm" has a thousands separator.
  const isGrouped = unit === 'mm' && /^[1-9]\d?[.,]\d{3}$/.test(quantityText);
  return Number(quantityText.replace(/[.,]/, isGrouped ? '' : '.'));
}

/** Converts `quantityText`, a match of QUANTITY_PATTERN, to 1..MAX_LENGTH_MM whole millimeters. */
export function convertToMillimeters(
  quantityText: string,
  unit: MeasurementUnit,
): ParseResult<number> {
  const quantity = parseQuantity(quantityText, unit);
  if (quantity === null) {
    const message = 'This fraction can’t be read. Put a space before it, as in 13 1/2.';
    return { ok: false, code: 'unreadable', message };
  }
  // Rounding to micrometers first keeps floating-point error from deciding a half millimeter.
  const lengthMm = Math.round(Math.round(quantity * MICROMETERS_PER_UNIT[unit]) / 1_000);
  if (lengthMm < 1) {
    const message = 'A measurement must be at least 1 mm. Leave it empty if you don’t know it.';
    return { ok: false, code: 'tooSmall', message };
  }
  if (lengthMm > MAX_LENGTH_MM) {
    const message = 'That is more than 20 meters. Check the number and its unit.';
    return { ok: false, code: 'tooLarge', message };
  }
  return { ok: true, value: lengthMm };
}
