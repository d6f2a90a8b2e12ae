import { parseLength } from '@/domain/lengths/length';
import {
  findStatedUnit,
  normalizeMeasurementText,
  QUANTITY_PATTERN,
  UNIT_PATTERN,
} from '@/domain/lengths/measurement';
import { parseDimensions, type Dimensions } from '@/domain/lengths/parseDimensions';
import { findSizeStatements } from '@/domain/lengths/sizeStatements';
import type { ParseResult } from '@/domain/parseResult';
import type { Item } from '@/domain/records/types';

import { normalizeNumberText } from './cellText';
import { findNamedUnit, type SizeUnit } from './notation';
import { createParseError, UNREADABLE, type RowReader } from './rowReader';

type SizeField = 'imageSize' | 'sheetSize';
type LengthField = 'imageHeight' | 'imageWidth' | 'sheetHeight' | 'sheetWidth';
type ItemSizes = Pick<Item, `${LengthField}Mm`>;

const SIDE = `(?:${QUANTITY_PATTERN})(?: ${UNIT_PATTERN})?`;
/** Two lengths and nothing else, in the output of `normalizeMeasurementText`. */
const PLAIN_SIZE = new RegExp(`^${SIDE} (?:x|by) ${SIDE}$`);

function readUnitColumn(reader: RowReader): SizeUnit | null {
  return reader.readValue('sizeUnit', 'a unit', (text) => {
    const unit = findNamedUnit(text);
    return unit ? { ok: true, value: unit } : UNREADABLE;
  });
}

function parseSizeCell(
  reader: RowReader,
  field: SizeField,
  rowUnit: SizeUnit | null,
): ParseResult<Dimensions> {
  const text = reader.peekText(field);
  const statedResult = parseDimensions(text);
  if (!statedResult.ok && statedResult.code !== 'missingUnit') return statedResult;

  const marksItsSides = findSizeStatements(text).every(({ order }) => order !== null);
  const order = marksItsSides ? undefined : reader.resolveAmbiguity(field, 'dimensionOrder');
  if (statedResult.ok) return order ? parseDimensions(text, { order }) : statedResult;

  const defaultUnit = rowUnit ?? reader.resolveAmbiguity(field, 'sizeUnit');
  return parseDimensions(text, { defaultUnit, order });
}

function readDimensions(
  reader: RowReader,
  field: SizeField,
  rowUnit: SizeUnit | null,
): Dimensions | null {
  const dimensions = reader.readValue(field, 'a size', () => parseSizeCell(reader, field, rowUnit));
  if (dimensions && !PLAIN_SIZE.test(normalizeMeasurementText(reader.peekText(field)))) {
    reader.keepInRemarks(field);
  }
  return dimensions;
}

function readLength(
  reader: RowReader,
  field: LengthField,
  rowUnit: SizeUnit | null,
): number | null {
  return reader.readValue(field, 'a measurement', (cellText) => {
    const text = normalizeNumberText(cellText);
    // The default unit does not affect a text that states its own or is no number.
    const result = parseLength(text, 'cm');
    if (!result.ok && result.code === 'unreadable') return result;
    if (findStatedUnit(text)) return result;

    const unit = rowUnit ?? reader.resolveAmbiguity(field, 'sizeUnit');
    return unit ? parseLength(text, unit) : createParseError('missingUnit');
  });
}

/** A whole size takes precedence over a separate height and width, which then stay in remarks. */
export function readSizes(reader: RowReader): ItemSizes {
  const rowUnit = readUnitColumn(reader);
  const imageColumn = readDimensions(reader, 'imageSize', rowUnit);
  const sheetColumn = readDimensions(reader, 'sheetSize', rowUnit);
  const image = imageColumn?.image;
  // The parser returns an unlabeled size as that of the image.
  const sheet = sheetColumn?.sheet ?? sheetColumn?.image ?? imageColumn?.sheet;
  return {
    imageHeightMm: image?.heightMm ?? readLength(reader, 'imageHeight', rowUnit),
    imageWidthMm: image?.widthMm ?? readLength(reader, 'imageWidth', rowUnit),
    sheetHeightMm: sheet?.heightMm ?? readLength(reader, 'sheetHeight', rowUnit),
    sheetWidthMm: sheet?.widthMm ?? readLength(reader, 'sheetWidth', rowUnit),
  };
}
