import { putPhoto, removePhoto } from '@/domain/photos/photoUpdates';
import { createCompleteRecord, createPhoto } from '@test/fixtures/records';

import { mergeRecordEdits } from './mergeRecordEdits';
import { setConditionFields, setItemFields } from './recordUpdates';

const frontPhoto = createPhoto();
const defectPhoto = createPhoto({ role: 'defect' });
const backPhoto = createPhoto({ role: 'back' });
const baseline = createCompleteRecord({}, { photos: [frontPhoto] });

function mergeUpdates({ inDraft, elsewhere }) {
  return mergeRecordEdits({ baseline, edited: inDraft(baseline), current: elsewhere(baseline) });
}

it('prefers the draft for a field that both changed', () => {
  const merged = mergeUpdates({
    inDraft: setItemFields({ title: 'Draft' }),
    elsewhere: setItemFields({ title: 'Stored' }),
  });

  expect(merged.item.title).toBe('Draft');
});

it('keeps the photos that each side added', () => {
  const merged = mergeUpdates({ inDraft: putPhoto(backPhoto), elsewhere: putPhoto(defectPhoto) });

  expect(merged.photos).toEqual([frontPhoto, backPhoto, defectPhoto]);
});

it('does not restore a photo that was deleted elsewhere', () => {
  const merged = mergeUpdates({ inDraft: putPhoto(backPhoto), elsewhere: removePhoto(frontPhoto) });

  expect(merged.photos).toEqual([backPhoto]);
});

it('keeps the new file of a photo that was replaced elsewhere', () => {
  const merged = mergeUpdates({
    inDraft: putPhoto({ ...frontPhoto, caption: 'Recto' }),
    elsewhere: putPhoto({ ...frontPhoto, fileName: 'new.jpg' }),
  });

  expect(merged.photos).toMatchObject([{ caption: 'Recto', fileName: 'new.jpg' }]);
});

it('takes the defects and the grade from the same side', () => {
  const merged = mergeUpdates({
    inDraft: setConditionFields({ defects: ['stain'] }),
    elsewhere: setConditionFields({
      defects: ['laidDown'],
      suggestedGrade: 'Good',
      finalGrade: 'Good',
    }),
  });

  expect(merged.condition).toMatchObject({ defects: ['stain'], finalGrade: 'Fine' });
});
