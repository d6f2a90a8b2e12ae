import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { Photo } from '@/domain/records/types';

import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 8;

interface ZoomablePhotoProps {
  photo: Photo;
  onSwipe?: (direction: SwipeDirection) => void;
}

/** Fills its parent with a photo that zooms on a pinch or a double tap. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  return (
    <View
      onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
      className="flex-1 overflow-hidden"
    >
      <ResumableZoom
        key={photo.fileName}
        extendGestures
        maxScale={MAX_ZOOM_SCALE}
        onSwipe={onSwipe}
      >
        <View className="pointer-events-none">
          <PhotoImage photo={photo} style={fitContainer(photo.width / photo.height, frameSize)} />
        </View>
      </ResumableZoom>
    </View>
  );
}
