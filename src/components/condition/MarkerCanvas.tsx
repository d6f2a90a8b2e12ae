import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PhotoImage } from '@/components/photos/PhotoImage';
import {
  createLocation,
  describeLocation,
  formatCoordinates,
  SHEET_REGIONS,
  type DefectMarker,
} from '@/domain/photos/markers';
import type { DefectLocation, Photo } from '@/domain/records/types';

import { getMarkerStyle, MarkerPin, MarkerRing } from './MarkerPin';

/** A screen reader cannot drag, so it moves the marker to a region and then uses the arrows. */
const REGION_ACTIONS = SHEET_REGIONS.map(({ name }) => ({ name, label: `Move to ${name}` }));

interface MarkerCanvasProps {
  sheetPhoto: Photo;
  location: DefectLocation;
  otherMarkers: DefectMarker[];
  onChange: (location: DefectLocation) => void;
}

/** Fills its parent with the sheet photo, on which the marker follows a tap or a drag. */
export function MarkerCanvas({
  sheetPhoto,
  location,
  otherMarkers,
  onChange,
}: MarkerCanvasProps): ReactNode {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const photoSize = fitContainer(sheetPhoto.width / sheetPhoto.height, frameSize);

  function handleTouch({ x, y }: { x: number; y: number }): void {
    onChange(createLocation(location.side, x / photoSize.width, y / photoSize.height));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const region = SHEET_REGIONS.find(({ name }) => name === nativeEvent.actionName);
    if (region) onChange(createLocation(location.side, region.x, region.y));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <View
      onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
      className="flex-1 items-center justify-center"
    >
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="img"
          aria-label={`Marker position: ${describeLocation(location)}. ${formatCoordinates(location)}`}
          accessibilityActions={REGION_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={photoSize}
        >
          <View aria-hidden className="pointer-events-none flex-1">
            <PhotoImage photo={sheetPhoto} style={{ flex: 1 }} />
            {otherMarkers.map((marker) => (
              <View key={marker.number} style={getMarkerStyle(marker)} className="opacity-50">
                <MarkerPin number={marker.number} />
              </View>
            ))}
            <View style={getMarkerStyle(location)}>
              <MarkerRing />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
