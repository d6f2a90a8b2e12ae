import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DarkOverlay } from '@/components/ui/DarkOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import {
  createLocation,
  describeLocation,
  formatCoordinates,
  getDefectMarkers,
  getPhotographedSides,
} from '@/domain/photos/markers';
import { findSheetPhoto } from '@/domain/photos/photoRoles';
import type { DefectLocation } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';

import { MarkerCanvas } from './MarkerCanvas';
import { MarkerMagnifier } from './MarkerMagnifier';
import { SideControl } from './SideControl';

/** As a fraction of the width or height of the sheet photo. */
const STEP = 0.02;

const ARROW_BUTTONS = [
  { label: 'Move left', icon: 'arrow-back', deltaX: -STEP, deltaY: 0 },
  { label: 'Move up', icon: 'arrow-up', deltaX: 0, deltaY: -STEP },
  { label: 'Move down', icon: 'arrow-down', deltaX: 0, deltaY: STEP },
  { label: 'Move right', icon: 'arrow-forward', deltaX: STEP, deltaY: 0 },
] as const;

interface MarkerEditorProps {
  /** The defect photo whose marker is edited. */
  photoId: string;
  initialLocation: DefectLocation;
  onConfirm: (location: DefectLocation) => void;
  onClose: () => void;
}

export function MarkerEditor({
  photoId,
  initialLocation,
  onConfirm,
  onClose,
}: MarkerEditorProps): ReactNode {
  const { photos } = useRecord();
  const [location, setLocation] = useState(initialLocation);
  const { side, x, y } = location;
  const sheetPhoto = findSheetPhoto(photos, side);
  if (!sheetPhoto) return null;
  const otherMarkers = getDefectMarkers(photos).filter(
    (marker) => marker.side === side && marker.photo.id !== photoId,
  );

  function moveMarker(deltaX: number, deltaY: number): void {
    const nextLocation = createLocation(side, x + deltaX, y + deltaY);
    setLocation(nextLocation);
    AccessibilityInfo.announceForAccessibility(formatCoordinates(nextLocation));
  }

  function handleConfirm(): void {
    onConfirm(location);
    onClose();
  }

  return (
    <DarkOverlay title="Place the Marker" onClose={onClose}>
      <View className="w-full max-w-content flex-1 gap-3 self-center px-4 pb-3">
        {getPhotographedSides(photos).length > 1 && (
          <SideControl
            value={side}
            onChange={(nextSide) => setLocation(createLocation(nextSide, x, y))}
          />
        )}
        <MarkerCanvas
          sheetPhoto={sheetPhoto}
          location={location}
          otherMarkers={otherMarkers}
          onChange={setLocation}
        />
        <View className="flex-row items-center justify-center gap-3">
          <MarkerMagnifier sheetPhoto={sheetPhoto} location={location} />
          <View className="max-w-56 flex-1 items-center">
            <Text variant="strong" color="surface" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {describeLocation(location)}
            </Text>
            <Text
              variant="secondaryItalic"
              color="header"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              Tap or drag on the sheet.
            </Text>
            <View className="flex-row">
              {ARROW_BUTTONS.map(({ label, icon, deltaX, deltaY }) => (
                <IconButton
                  key={label}
                  label={label}
                  icon={icon}
                  color="surface"
                  onPress={() => moveMarker(deltaX, deltaY)}
                />
              ))}
            </View>
          </View>
        </View>
        <View>
          <Button label="Place Here" onPress={handleConfirm} />
        </View>
      </View>
    </DarkOverlay>
  );
}
