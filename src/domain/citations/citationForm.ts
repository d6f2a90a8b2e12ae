import type { FormResult } from '@/domain/formResult';
import type { Citation } from '@/domain/records/types';
import { trimToNull } from '@/domain/text/wording';

/** A citation before it has an ID. */
export type CitationContent = Omit<Citation, 'id'>;
export type CitationValues = Record<keyof CitationContent, string>;

/** The position in a work, which both a citation and a link can hold. */
type Locator = Pick<Citation, 'pagePlate' | 'catalogueNo'>;
export type LocatorValues = Record<keyof Locator, string>;

export function buildLocatorValues(locator: Partial<Locator>): LocatorValues {
  return { pagePlate: locator.pagePlate ?? '', catalogueNo: locator.catalogueNo ?? '' };
}

export function parseLocatorValues(values: LocatorValues): Locator {
  return { pagePlate: trimToNull(values.pagePlate), catalogueNo: trimToNull(values.catalogueNo) };
}

export function buildCitationValues(citation: Partial<CitationContent>): CitationValues {
  return {
    work: citation.work ?? '',
    author: citation.author ?? '',
    year: citation.year?.toString() ?? '',
    ...buildLocatorValues(citation),
  };
}

export function parseCitationValues(
  values: CitationValues,
  currentYear: number,
): FormResult<CitationValues, CitationContent> {
  const work = values.work.trim();
  const yearText = values.year.trim();
  const errors = {
    work: work === '' ? 'Give the title of the work.' : undefined,
    year: getYearError(yearText, currentYear),
  };
  if (errors.work || errors.year) return { ok: false, errors };
  return {
    ok: true,
    value: {
      work,
      author: trimToNull(values.author),
      year: yearText === '' ? null : Number(yearText),
      ...parseLocatorValues(values),
    },
  };
}

/** A cited work may be older than any item, so the minimum year of an item does not apply. */
function getYearError(yearText: string, currentYear: number): string | undefined {
  if (yearText === '') return undefined;
  if (!/^[1-9]\d{2,3}$/.test(yearText)) return 'Enter the year in full, such as 1983.';
  return Number(yearText) > currentYear ? `The year can’t be after ${currentYear}.` : undefined;
}
