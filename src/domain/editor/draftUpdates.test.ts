import fc from 'fast-check';

import { createEditDraft, TODAY } from '@test/fixtures/drafts';
import { createItemRecord } from '@test/fixtures/records';

import { parseDateInput, switchDateKind } from './dateInput';
import {
  addLegendLanguages,
  setDateInput,
  setLengthText,
  setLengthUnit,
  setManualCentury,
  setPrintRunText,
} from './draftUpdates';
import { findInvalidSection, hasDraftChanges } from './draftValidation';

const blankDraft = createEditDraft(createItemRecord());

function enterDate(fields, draft = blankDraft) {
  return setDateInput({ ...draft.dateInput, ...fields }, TODAY)(draft);
}

describe('era', () => {
  it('follows the year', () => {
    expect(
      enterDate({ yearText: '1720' }, enterDate({ yearText: '1595' })).record.item.century,
    ).toBe(18);
  });

  it('follows the first year of a range', () => {
    expect(
      enterDate({ kind: 'range', yearFromText: '1695', yearToText: '1710' }).record.item.century,
    ).toBe(17);
  });

  it('follows a century that the text names', () => {
    expect(enterDate({ yearText: '1600s' }).record.item.century).toBe(17);
  });

  it('stays once the user has picked one', () => {
    expect(
      enterDate({ yearText: '1595' }, setManualCentury(18)(blankDraft)).record.item.century,
    ).toBe(18);
  });

  it('stays when the stored era differs from the stored year', () => {
    const draft = createEditDraft(
      createItemRecord({ dateKind: 'year', yearFrom: 1595, century: 17 }),
    );

    expect(enterDate({ yearText: '1590' }, draft).record.item.century).toBe(17);
  });
});

describe('date', () => {
  it('stores an exact date as ISO text', () => {
    const draft = enterDate({ kind: 'exact', dayText: '20', month: 5, exactYearText: '1570' });

    expect(draft.record.item).toMatchObject({
      dateKind: 'exact',
      dateExact: '1570-05-20',
      yearFrom: 1570,
    });
  });

  it.each([
    [
      'a day that does not exist',
      { kind: 'exact', dayText: '31', month: 2, exactYearText: '1701' },
      'dayText',
    ],
    [
      'a day that is not a number',
      { kind: 'exact', dayText: 'x', month: 2, exactYearText: '1701' },
      'dayText',
    ],
    ['an exact date without a year', { kind: 'exact', dayText: '1', month: 2 }, 'exactYearText'],
    ['a range without a last year', { kind: 'range', yearFromText: '1720' }, 'yearToText'],
    [
      'a range that starts before 1500',
      { kind: 'range', yearFromText: '1493', yearToText: '1510' },
      'yearFromText',
    ],
  ])('reports %s at its field', (_description, fields, expectedField) => {
    expect(parseDateInput({ ...blankDraft.dateInput, ...fields }, TODAY)).toMatchObject({
      ok: false,
      field: expectedField,
    });
  });

  it('carries the year over to another kind of date', () => {
    expect(
      switchDateKind({ ...blankDraft.dateInput, yearText: 'c. 1650' }, 'range', TODAY).yearFromText,
    ).toBe('1650');
  });

  it('opens an imported date whose text is ambiguous without an error', () => {
    const record = createItemRecord({
      dateKind: 'exact',
      dateExact: '1794-06-05',
      yearFrom: 1794,
      dateText: 'c. 5/6/1794',
      dateQualifier: 'circa',
    });

    expect(findInvalidSection(createEditDraft(record), TODAY)).toBeNull();
  });
});

describe('lengths', () => {
  it('never alters a stored length when the unit switches', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), (imageHeightMm) => {
        const draft = setLengthUnit('in')(createEditDraft(createItemRecord({ imageHeightMm })));

        expect(hasDraftChanges(draft, TODAY)).toBe(false);
      }),
      { seed: 1570 },
    );
  });

  it('stores a length that only the new unit makes valid', () => {
    const draft = setLengthText('imageWidthMm', '900')(setLengthUnit('in')(blankDraft));

    expect(setLengthUnit('cm')(draft).record.item.imageWidthMm).toBe(9000);
  });

  it('keeps unreadable text when the unit switches', () => {
    const draft = setLengthUnit('in')(setLengthText('imageHeightMm', 'folio')(blankDraft));

    expect(draft.lengthTexts.imageHeightMm).toBe('folio');
  });
});

it('adds each typed language once', () => {
  expect(addLegendLanguages('latin, Dutch; LATIN')(blankDraft).record.item.legendLanguages).toEqual(
    ['Latin', 'Dutch'],
  );
});

it('counts unreadable text as a change', () => {
  expect(hasDraftChanges(setPrintRunText('many')(blankDraft), TODAY)).toBe(true);
});
