import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { applyPhotoRotation, putPhoto, removePhoto } from './photoUpdates';

const front = createPhoto({ role: 'front' });
const back = createPhoto({ role: 'back' });
const frontDefect = createPhoto({ role: 'defect', location: { side: 'front', x: 0.25, y: 0 } });
const backDefect = createPhoto({ role: 'defect', location: { side: 'back', x: 0.25, y: 0 } });
const record = createItemRecord({}, { photos: [front, back, frontDefect, backDefect] });
const newFile = { fileName: 'new.jpg', thumbnailName: 'new.thumb.jpg', width: 1536, height: 2048 };

describe('putPhoto', () => {
  it('appends a new photo', () => {
    const detail = createPhoto({ role: 'detail' });

    expect(putPhoto(detail)(record).photos).toEqual([...record.photos, detail]);
  });

  it('keeps the markers of a replaced sheet photo', () => {
    const replacement = { ...front, ...newFile };

    const { photos } = putPhoto(replacement)(record);

    expect(photos).toEqual([replacement, back, frontDefect, backDefect]);
  });
});

describe('removePhoto', () => {
  it('removes the markers of a sheet photo and keeps their defect photos', () => {
    const { photos } = removePhoto(front)(record);

    expect(photos).toEqual([back, { ...frontDefect, location: null }, backDefect]);
  });

  it('keeps the other markers when a defect photo is removed', () => {
    expect(removePhoto(frontDefect)(record).photos).toEqual([front, back, backDefect]);
  });
});

describe('applyPhotoRotation', () => {
  it('rotates the markers of the rotated side only', () => {
    expect(applyPhotoRotation(front, newFile)(record).photos).toEqual([
      { ...front, ...newFile },
      back,
      { ...frontDefect, location: { side: 'front', x: 1, y: 0.25 } },
      backDefect,
    ]);
  });

  it('does not move the marker of a rotated defect photo', () => {
    const { photos } = applyPhotoRotation(frontDefect, newFile)(record);

    expect(photos).toEqual([front, back, { ...frontDefect, ...newFile }, backDefect]);
  });
});
