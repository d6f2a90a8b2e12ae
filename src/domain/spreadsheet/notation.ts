import type { DayMonthOrder } from '@/domain/dates/parseDate';
import { findStatedUnit } from '@/domain/lengths/measurement';
import type { DimensionOrder } from '@/domain/lengths/sizeStatements';
import { resolveCurrencyLabel } from '@/domain/money/currencyLabel';
import { parseMoney } from '@/domain/money/parseMoney';

import type { ColumnTarget } from './fields';
import { getHeadingWords } from './matchHeading';
import type { Column, Row } from './table';

const SIZE_UNITS = ['mm', 'cm', 'in'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

/** The conventions that a cell can leave unstated. Its column or the user settles each. */
export interface Notation {
  dayMonthOrder?: DayMonthOrder;
  sizeUnit?: SizeUnit;
  dimensionOrder?: DimensionOrder;
  currency?: string;
}
export type Ambiguity = keyof Notation;

const DAY_AND_MONTH = /^\D*(\d\d?)[-/. ]+(\d\d?)(?:[-/. ]+\d{4}|[/.]\d\d)\b/;
const MONTH_COUNT = 12;

/** Matched against the words of a heading. The first match decides: "Size in cm" is not inches. */
const HEADING_UNITS: [SizeUnit, RegExp][] = [
  ['mm', /\b(?:mm|millimet\w+)\b/],
  ['cm', /\b(?:cm|centimet\w+)\b/],
  ['in', /\b(?:ins?|inch|inches|zoll)\b/],
];
/** As in `Height (")`, but not the end of a quoted word. */
const INCH_MARK = /(?:^|[ ([])["”″][)\]]?$/;
const HEIGHT = '(?:h|height|hoogte|hohe|hauteur|altezza|alto)';
const WIDTH = '(?:w|b|l|width|breedte|breite|largeur|larghezza|ancho)';
const HEADING_ORDERS: [DimensionOrder, RegExp][] = [
  ['heightFirst', new RegExp(`\\b${HEIGHT}(?: ?x ?| by | )${WIDTH}\\b`)],
  ['widthFirst', new RegExp(`\\b${WIDTH}(?: ?x ?| by | )${HEIGHT}\\b`)],
];
const CURRENCY_SYMBOL = /(?:\b[A-Z]{1,2})?[$€£¥]/;

function findInHeading<Value>(heading: string, patterns: [Value, RegExp][]): Value | undefined {
  const words = getHeadingWords(heading).join(' ');
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

/**
 * Returns the value that at least half of the cells state, if none states another. A few marked
 * cells settle nothing: a collector may mark only the prices that were in a foreign currency.
 */
function findPrevailingValue(statedValues: (string | null)[]): string | undefined {
  const values = statedValues.filter((value) => value !== null);
  const isPrevailing = new Set(values).size === 1 && values.length >= statedValues.length / 2;
  return isPrevailing ? values[0] : undefined;
}

function inferDayMonthOrder(
  { heading, cellIndex }: Column,
  rows: Row[],
): DayMonthOrder | undefined {
  const orders = new Set<DayMonthOrder>();
  if (/\b(?:dd?|tt|jj)\Wmm?\W[yja]/i.test(heading)) orders.add('dayFirst');
  if (/\bmm?\Wdd?\Wy/i.test(heading)) orders.add('monthFirst');
  for (const { cells } of rows) {
    const match = DAY_AND_MONTH.exec(cells[cellIndex] ?? '');
    if (Number(match?.[1]) > MONTH_COUNT) orders.add('dayFirst');
    if (Number(match?.[2]) > MONTH_COUNT) orders.add('monthFirst');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Returns the unit that a heading or a cell of a unit column names. */
export function findNamedUnit(text: string): SizeUnit | undefined {
  return findInHeading(text.replace(INCH_MARK, ' in'), HEADING_UNITS);
}

function inferSizeUnit({ heading, samples }: Column): SizeUnit | undefined {
  const unit = findNamedUnit(heading) ?? findPrevailingValue(samples.map(findStatedUnit));
  return SIZE_UNITS.find((sizeUnit) => sizeUnit === unit);
}

function findStatedCurrency(text: string, defaultCurrency: string): string | null {
  const result = parseMoney(text, defaultCurrency);
  return result.ok && result.value.hasExplicitCurrency ? result.value.money.currency : null;
}

function inferCurrency({ heading, samples }: Column, defaultCurrency: string): string | undefined {
  const labels = [...getHeadingWords(heading), ...(CURRENCY_SYMBOL.exec(heading) ?? [])];
  return (
    labels.map((label) => resolveCurrencyLabel(label, defaultCurrency)).find(Boolean) ??
    findPrevailingValue(samples.map((sample) => findStatedCurrency(sample, defaultCurrency)))
  );
}

/** Returns the conventions that the heading or the cells of `column` settle. */
export function inferNotation(
  column: Column,
  target: ColumnTarget,
  rows: Row[],
  defaultCurrency: string,
): Notation {
  switch (target) {
    case 'date':
    case 'purchaseDate':
    case 'valuationDate':
      return { dayMonthOrder: inferDayMonthOrder(column, rows) };
    case 'imageSize':
    case 'sheetSize':
      return {
        sizeUnit: inferSizeUnit(column),
        dimensionOrder: findInHeading(column.heading, HEADING_ORDERS),
      };
    case 'imageHeight':
    case 'imageWidth':
    case 'sheetHeight':
    case 'sheetWidth':
      return { sizeUnit: inferSizeUnit(column) };
    case 'price':
    case 'valuation':
      return { currency: inferCurrency(column, defaultCurrency) };
    default:
      return {};
  }
}
