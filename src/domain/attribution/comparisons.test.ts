import { createComparison, createItemRecord, createPhoto } from '@test/fixtures/records';

import { createEmptyComparison } from './comparisonForm';
import { putComparison, removeComparison, setComparisonResult } from './comparisons';

const frontPhoto = createPhoto();
const photo = createPhoto({ role: 'comparison' });
const referencePhoto = createPhoto({ role: 'reference' });
const comparison = createComparison({ photoId: photo.id, referencePhotoId: referencePhoto.id });
const otherComparison = createComparison();
const record = createItemRecord(
  {},
  { photos: [frontPhoto, photo, referencePhoto], comparisons: [comparison, otherComparison] },
);

describe('putComparison', () => {
  it('adds a new comparison with the photo that it points to', () => {
    const update = putComparison({ ...createEmptyComparison('new'), referencePhoto });

    expect(update(createItemRecord())).toMatchObject({
      photos: [referencePhoto],
      comparisons: [{ id: 'new', photoId: null, referencePhotoId: referencePhoto.id }],
    });
  });

  it('keeps an edited comparison at its index', () => {
    const { comparisons } = putComparison(createEmptyComparison(comparison.id))(record);

    expect(comparisons.map(({ id }) => id)).toEqual([comparison.id, otherComparison.id]);
  });

  it('removes a photo that the comparison no longer has', () => {
    const update = putComparison({ ...createEmptyComparison(comparison.id), photo });

    expect(update(record).photos).toEqual([frontPhoto, photo]);
  });
});

describe('removeComparison', () => {
  it('removes only the comparison and its photos', () => {
    expect(removeComparison(comparison.id)(record)).toEqual({
      ...record,
      photos: [frontPhoto],
      comparisons: [otherComparison],
    });
  });
});

describe('setComparisonResult', () => {
  it('changes the result of one comparison', () => {
    const { comparisons } = setComparisonResult(comparison.id, 'inconsistent')(record);

    expect(comparisons).toEqual([{ ...comparison, result: 'inconsistent' }, otherComparison]);
  });
});
