import { createCompleteRecord, createItemRecord } from '@test/fixtures/records';

import { getMissingFields } from './completeness';

it('lists all six fields for a title-only item', () => {
  expect(getMissingFields(createItemRecord())).toEqual([
    'date',
    'century',
    'cartographer',
    'publisher',
    'grade',
    'provenance',
  ]);
});

it('lists none for a complete item', () => {
  expect(getMissingFields(createCompleteRecord())).toEqual([]);
});

it('waives only the cartographer of an unsigned item', () => {
  expect(
    getMissingFields(createCompleteRecord({ unsigned: true, cartographer: null, publisher: null })),
  ).toEqual(['publisher']);
});

it('counts a publisher of "Not stated" as filled', () => {
  expect(getMissingFields(createCompleteRecord({ publisher: 'Not stated' }))).toEqual([]);
});
