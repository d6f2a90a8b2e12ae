import { useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { DEFECT_LABELS } from '@/domain/condition/defects';
import { createLocation, describeLocation, getDefectMarkers } from '@/domain/photos/markers';
import { findSheetPhoto, PHOTO_ROLE_LABELS, type SheetSide } from '@/domain/photos/photoRoles';
import type { DefectLocation, Photo } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';

import { getMarkerStyle, MarkerPin } from './MarkerPin';

const MAX_MAP_HEIGHT = 440;

interface DamageMapProps {
  side: SheetSide;
  onMarkerPress: (photo: Photo) => void;
  onLocationPress?: (location: DefectLocation) => void;
}

/** The photo of one side of the sheet with its numbered markers. */
export function DamageMap({ side, onMarkerPress, onLocationPress }: DamageMapProps): ReactNode {
  const { photos } = useRecord();
  const sheetPhoto = findSheetPhoto(photos, side);
  if (!sheetPhoto) return null;
  const aspectRatio = sheetPhoto.width / sheetPhoto.height;
  const markers = getDefectMarkers(photos).filter((marker) => marker.side === side);

  return (
    <View style={{ maxWidth: MAX_MAP_HEIGHT * aspectRatio }} className="w-full self-center">
      <View style={{ aspectRatio }}>
        <View aria-hidden className="absolute inset-0 overflow-hidden rounded-photo bg-viewer">
          <PhotoImage photo={sheetPhoto} style={{ flex: 1 }} />
        </View>
        {onLocationPress && <TouchLayer side={side} onLocationPress={onLocationPress} />}
        {markers.map(({ number, photo, ...location }) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={joinParts(
              [
                `Marker ${number}`,
                photo.defectTag && DEFECT_LABELS[photo.defectTag],
                describeLocation(location),
              ],
              '. ',
            )}
            onPress={() => onMarkerPress(photo)}
            style={getMarkerStyle(location)}
            className="active:opacity-60"
          >
            <MarkerPin number={number} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

interface TouchLayerProps {
  side: SheetSide;
  onLocationPress: (location: DefectLocation) => void;
}

function TouchLayer({ side, onLocationPress }: TouchLayerProps): ReactNode {
  const sizeRef = useRef({ width: 1, height: 1 });
  // Read at touch start, because the press event of a screen reader has no coordinates.
  const touchedLocationRef = useRef<DefectLocation | null>(null);

  function handlePressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const { width, height } = sizeRef.current;
    touchedLocationRef.current = createLocation(side, locationX / width, locationY / height);
  }

  function handlePress(): void {
    onLocationPress(touchedLocationRef.current ?? createLocation(side));
    touchedLocationRef.current = null;
  }

  return (
    <Pressable
      role="img"
      aria-label={`${PHOTO_ROLE_LABELS[side]} of the sheet`}
      tabIndex={-1}
      onLayout={(event) => {
        sizeRef.current = event.nativeEvent.layout;
      }}
      onPressIn={handlePressIn}
      onPress={handlePress}
      className="absolute inset-0"
    />
  );
}
