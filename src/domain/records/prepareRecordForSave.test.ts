import { PhotoLimitError } from '@/domain/errors';
import {
  createComparison,
  createItemRecord,
  createPhoto,
  createProvenanceEntry,
  FIXTURE_TIMESTAMP,
} from '@test/fixtures/records';

import { prepareRecordForSave } from './prepareRecordForSave';

const TIMESTAMP = '2026-11-04T12:00:00.000Z';

function prepareNewRecord(itemFields, sections = {}) {
  return prepareRecordForSave(null, createItemRecord(itemFields, sections), TIMESTAMP);
}

function createDetailPhotos(length) {
  return Array.from({ length }, () => createPhoto({ role: 'detail' }));
}

it('trims text and stores blank text as null', () => {
  expect(prepareNewRecord({ title: ' Islandia ', publisher: '  ' }).item).toMatchObject({
    title: 'Islandia',
    publisher: null,
  });
});

it('keeps createdAt and sets updatedAt on an edit', () => {
  const stored = createItemRecord();

  expect(prepareRecordForSave(stored, stored, TIMESTAMP).item).toMatchObject({
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: TIMESTAMP,
  });
});

it('accepts 30 photos', () => {
  expect(prepareNewRecord({}, { photos: createDetailPhotos(30) }).photos).toHaveLength(30);
});

it('rejects a 31st photo of any role', () => {
  const photos = [...createDetailPhotos(30), createPhoto({ role: 'reference' })];

  expect(() => prepareNewRecord({}, { photos })).toThrow(PhotoLimitError);
});

it('keeps a second front photo as a detail', () => {
  const { photos } = prepareNewRecord({}, { photos: [createPhoto(), createPhoto()] });

  expect(photos.map((photo) => photo.role)).toEqual(['front', 'detail']);
});

it('clears a marker on a side that has no photo', () => {
  const photos = [createPhoto({ role: 'defect', location: { side: 'back', x: 0.5, y: 0.5 } })];

  expect(prepareNewRecord({}, { photos }).photos[0].location).toBeNull();
});

it('unlinks a comparison from a deleted photo', () => {
  const comparisons = [createComparison({ photoId: 'deleted' })];

  expect(prepareNewRecord({}, { comparisons }).comparisons[0].photoId).toBeNull();
});

it('keeps one acquisition', () => {
  const entries = [
    createProvenanceEntry({ isAcquisition: true }),
    createProvenanceEntry({ isAcquisition: true }),
  ];

  const { provenanceEntries } = prepareNewRecord({}, { provenanceEntries: entries });

  expect(provenanceEntries.map((entry) => entry.isAcquisition)).toEqual([true, false]);
});
