import fc from 'fast-check';

import { createPhoto } from '@test/fixtures/records';

import {
  countMarkersOn,
  createLocation,
  describeLocation,
  getDefectMarkers,
  getMarkerCrop,
  rotateLocation,
} from './markers';

const frontPhoto = createPhoto({ role: 'front' });
const frontDefect = createPhoto({ role: 'defect', location: createLocation('front') });
const backDefect = createPhoto({ role: 'defect', location: createLocation('back') });
const photos = [frontPhoto, backDefect, createPhoto({ role: 'defect' }), frontDefect];

describe('getDefectMarkers', () => {
  it('numbers the located photos across both sides', () => {
    expect(getDefectMarkers(photos)).toMatchObject([
      { number: 1, photo: backDefect },
      { number: 2, photo: frontDefect },
    ]);
  });
});

describe('countMarkersOn', () => {
  it('counts only the markers on the side of the photo', () => {
    expect(countMarkersOn(frontPhoto, photos)).toBe(1);
  });
});

describe('rotateLocation', () => {
  it('moves the upper left to the upper right', () => {
    expect(rotateLocation({ side: 'front', x: 0.125, y: 0.25 })).toEqual({
      side: 'front',
      x: 0.75,
      y: 0.125,
    });
  });
});

describe('createLocation', () => {
  it('clamps a position outside the photo to its edge', () => {
    expect(createLocation('back', -0.2, 1.3)).toEqual({ side: 'back', x: 0, y: 1 });
  });
});

describe('getMarkerCrop', () => {
  it('centers a 4:3 rectangle on the marker', () => {
    expect(getMarkerCrop({ x: 0.25, y: 0.5 }, { width: 2048, height: 1536 })).toEqual({
      originX: 256,
      originY: 576,
      width: 512,
      height: 384,
    });
  });

  it('stays inside any image', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const edge = fc.integer({ min: 1, max: 2048 });
    fc.assert(
      fc.property(fraction, fraction, edge, edge, (x, y, width, height) => {
        const crop = getMarkerCrop({ x, y }, { width, height });

        expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      }),
    );
  });
});

describe('describeLocation', () => {
  it.each([
    [0, 0, 'Front, upper left'],
    [0.5, 0.6, 'Front, center'],
    [0.4, 0.9, 'Front, bottom center'],
    [1, 0.3, 'Front, upper right'],
  ])('describes x %d, y %d as "%s"', (x, y, expectedText) => {
    expect(describeLocation({ side: 'front', x, y })).toBe(expectedText);
  });
});
