import type { Item } from '@/domain/records/types';

import type { FeatureType } from './attributionTerms';
import { HISTORICAL_STYLES, type HistoricalStyle, type Period } from './historicalStyles';

const CIRCA_TOLERANCE_YEARS = 5;

/** Returns the years in which `item` can have been made: from its date, else from its era. */
export function getItemPeriod({ yearFrom, yearTo, dateQualifier, century }: Item): Period | null {
  if (yearFrom === null) {
    return century === null ? null : { yearFrom: century * 100 - 99, yearTo: century * 100 };
  }
  const lastYear = yearTo ?? yearFrom;
  if (dateQualifier === 'before') return { yearFrom: null, yearTo: lastYear };
  if (dateQualifier === 'after') return { yearFrom, yearTo: null };
  const toleranceYears = dateQualifier === 'circa' ? CIRCA_TOLERANCE_YEARS : 0;
  return { yearFrom: yearFrom - toleranceYears, yearTo: lastYear + toleranceYears };
}

/** Splits the styles of `featureType` by whether their period overlaps `itemPeriod`. */
export function partitionStyles(
  featureType: FeatureType,
  itemPeriod: Period | null,
): { matchingStyles: HistoricalStyle[]; otherStyles: HistoricalStyle[] } {
  const styles: readonly HistoricalStyle[] = HISTORICAL_STYLES[featureType];
  const matchingStyles = styles.filter(
    ({ period }) => itemPeriod && hasOverlap(period, itemPeriod),
  );
  return { matchingStyles, otherStyles: styles.filter((style) => !matchingStyles.includes(style)) };
}

export function formatStylePeriod({ yearFrom, yearTo }: Period): string {
  if (yearFrom === null) return `to c. ${yearTo}`;
  return yearTo === null ? `from c. ${yearFrom}` : `c. ${yearFrom}–${yearTo}`;
}

/** Returns the `referenceText` of a comparison with `style`: "Strapwork, c. 1550–1620". */
export function formatStyleReference(style: HistoricalStyle): string {
  return `${style.name}, ${formatStylePeriod(style.period)}`;
}

function hasOverlap(a: Period, b: Period): boolean {
  return !isBefore(a, b) && !isBefore(b, a);
}

function isBefore(a: Period, b: Period): boolean {
  return a.yearTo !== null && b.yearFrom !== null && a.yearTo < b.yearFrom;
}
