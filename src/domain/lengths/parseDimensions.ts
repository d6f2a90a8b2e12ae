import type { ParseResult } from '@/domain/parseResult';

import { convertToMillimeters, type MeasurementUnit } from './measurement';
import {
  type DimensionOrder,
  findSizeStatements,
  type SizeStatement,
  type SizeSubject,
} from './sizeStatements';

export interface Size {
  heightMm: number;
  widthMm: number;
}

export interface Dimensions {
  image: Size | null;
  sheet: Size | null;
}

export interface DimensionOptions {
  /** Applies when the text names no unit. */
  defaultUnit?: 'mm' | 'cm' | 'in';
  /** Applies when the text does not mark its sides. Defaults to `heightFirst`. */
  order?: DimensionOrder;
}

const MAX_TEXT_LENGTH = 300;
/** No length has this many digits, and the size pattern backtracks over long runs of them. */
const LONG_DIGIT_RUN = /\d{20}/;

const ERROR_MESSAGES = {
  unreadable: 'No size of the image or sheet was found. Write it like 34.4 × 49.5 cm.',
  missingUnit: 'This size has no unit. Add mm, cm or in.',
  multipleSizes: 'This lists several sizes. Keep one for the image and one for the sheet.',
};

function createError(code: keyof typeof ERROR_MESSAGES): ParseResult<never> {
  return { ok: false, code, message: ERROR_MESSAGES[code] };
}

function getUnit(statement: SizeStatement): MeasurementUnit | null {
  return statement.second.unit ?? statement.first.unit;
}

/** Returns the only size of `subject`, or null. A repeat in another unit is the same size. */
function selectStatement(statements: SizeStatement[], subject: SizeSubject): SizeStatement | null {
  const [first, ...others] = statements.filter((statement) => statement.subject === subject);
  if (!first || others.some((other) => getUnit(other) === getUnit(first))) return null;
  return first;
}

function convertToSize(
  statement: SizeStatement | null,
  fallbackUnit: MeasurementUnit | undefined,
  fallbackOrder: DimensionOrder,
): ParseResult<Size | null> {
  if (!statement) return { ok: true, value: null };
  const unit = getUnit(statement) ?? fallbackUnit;
  if (!unit) return createError('missingUnit');

  const first = convertToMillimeters(statement.first.quantityText, statement.first.unit ?? unit);
  if (!first.ok) return first;
  const second = convertToMillimeters(statement.second.quantityText, unit);
  if (!second.ok) return second;

  if ((statement.order ?? fallbackOrder) === 'widthFirst') {
    return { ok: true, value: { heightMm: second.value, widthMm: first.value } };
  }
  return { ok: true, value: { heightMm: first.value, widthMm: second.value } };
}

/** Parses a size or a library's physical description. An unlabeled size is that of the image. */
export function parseDimensions(
  text: string,
  { defaultUnit, order = 'heightFirst' }: DimensionOptions = {},
): ParseResult<Dimensions> {
  if (text.length > MAX_TEXT_LENGTH || LONG_DIGIT_RUN.test(text)) return createError('unreadable');

  const statements = findSizeStatements(text).filter(({ subject }) => subject !== 'other');
  if (statements.length === 0) return createError('unreadable');
  const imageStatement = selectStatement(statements, 'image');
  const sheetStatement = selectStatement(statements, 'sheet');
  if (!imageStatement && !sheetStatement) return createError('multipleSizes');

  const fallbackUnit = statements.map(getUnit).find((unit) => unit !== null) ?? defaultUnit;
  const image = convertToSize(imageStatement, fallbackUnit, order);
  if (!image.ok) return image;
  const sheet = convertToSize(sheetStatement, fallbackUnit, order);
  if (!sheet.ok) return sheet;
  return { ok: true, value: { image: image.value, sheet: sheet.value } };
}
