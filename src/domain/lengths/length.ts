import type { ParseResult } from '@/domain/parseResult';
import { joinParts } from '@/domain/text/wording';

import {
  convertToMillimeters,
  isMeasurementUnit,
  normalizeMeasurementText,
  QUANTITY_PATTERN,
  UNIT_PATTERN,
} from './measurement';

export const LENGTH_UNITS = ['cm', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const MAX_TEXT_LENGTH = 40;
const MM_PER_INCH = 25.4;
const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const LENGTH = new RegExp(`^(${QUANTITY_PATTERN})[.,]?(?: (${UNIT_PATTERN}))?$`);

const UNREADABLE_ERROR: ParseResult<never> = {
  ok: false,
  code: 'unreadable',
  message: 'This can’t be read as a measurement. Type one number, such as 34.4 or 13 1/2.',
};

/** Parses one length to whole millimeters. A unit in `text` overrides `defaultUnit`. */
export function parseLength(text: string, defaultUnit: LengthUnit | 'mm'): ParseResult<number> {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return UNREADABLE_ERROR;
  const match = LENGTH.exec(normalizeMeasurementText(trimmedText));
  if (!match) return UNREADABLE_ERROR;

  const [, quantityText = '', unit] = match;
  return convertToMillimeters(quantityText, isMeasurementUnit(unit) ? unit : defaultUnit);
}

/**
 * Formats `lengthMm` without a unit suffix: "34.4" or "13 ½". Inches are rounded to the nearest
 * eighth, so parsing the result can differ from `lengthMm` by up to 2 mm.
 */
export function formatLengthValue(lengthMm: number, unit: LengthUnit): string {
  if (unit === 'cm') return String(lengthMm / 10);
  const eighthCount = Math.max(1, Math.round((lengthMm / MM_PER_INCH) * 8));
  const wholeInches = Math.floor(eighthCount / 8);
  return joinParts([wholeInches > 0 && String(wholeInches), EIGHTH_GLYPHS[eighthCount % 8]], ' ');
}

export function formatLength(lengthMm: number, unit: LengthUnit): string {
  return `${formatLengthValue(lengthMm, unit)} ${unit}`;
}

/** Formats "34.4 × 49.5 cm", or "34.4 cm high" when one side is known. Null when neither is. */
export function formatSize(
  heightMm: number | null,
  widthMm: number | null,
  unit: LengthUnit,
): string | null {
  if (heightMm !== null && widthMm !== null) {
    return `${formatLengthValue(heightMm, unit)} × ${formatLength(widthMm, unit)}`;
  }
  if (heightMm !== null) return `${formatLength(heightMm, unit)} high`;
  if (widthMm !== null) return `${formatLength(widthMm, unit)} wide`;
  return null;
}
