import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { DefectLocation, Photo } from '@/domain/records/types';

import { MarkerRing } from './MarkerPin';

const MAGNIFIED_LONG_EDGE = 1200;

interface MarkerMagnifierProps {
  sheetPhoto: Photo;
  location: DefectLocation;
}

/** Enlarges the area around `location`, which a finger covers during a drag. */
export function MarkerMagnifier({ sheetPhoto, location }: MarkerMagnifierProps): ReactNode {
  const scale = MAGNIFIED_LONG_EDGE / Math.max(sheetPhoto.width, sheetPhoto.height);
  const width = sheetPhoto.width * scale;
  const height = sheetPhoto.height * scale;
  const transform = [{ translateX: -location.x * width }, { translateY: -location.y * height }];
  return (
    <View
      aria-hidden
      className="pointer-events-none h-24 w-24 items-center justify-center overflow-hidden rounded-full border-2 border-header"
    >
      <View style={{ position: 'absolute', left: '50%', top: '50%', transform }}>
        <PhotoImage photo={sheetPhoto} style={{ width, height }} />
      </View>
      <MarkerRing />
    </View>
  );
}
