import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Card, CardHeader } from '@/components/ui/Card';
import { CompassRose } from '@/components/ui/CompassRose';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { createLocation, getPhotographedSides } from '@/domain/photos/markers';
import { findSheetPhoto, type SheetSide } from '@/domain/photos/photoRoles';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import type { DefectLocation, PhotoMetadata } from '@/domain/records/types';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useRecord } from '@/hooks/useRecordEditor';

import type { ConditionForm } from './conditionForm';
import { DamageMap } from './DamageMap';
import { DefectPhotoSheet } from './DefectPhotoSheet';
import { SideControl } from './SideControl';

export function DamageMapCard({ form }: { form: ConditionForm }): ReactNode {
  const { photos } = useRecord();
  const { createMetadata } = usePhotoImport();
  const [side, setSide] = useState(getPhotographedSides(photos)[0] ?? 'front');
  const [overlay, setOverlay] = useState<'photoSource' | 'photoViewer' | null>(null);
  const [editedMetadata, setEditedMetadata] = useState<PhotoMetadata | null>(null);
  const sheetPhoto = findSheetPhoto(photos, side);
  const canAddPhoto = photos.length < MAX_PHOTOS_PER_ITEM;

  function startMarker(location: DefectLocation): void {
    setEditedMetadata({ ...createMetadata('defect'), location });
  }

  return (
    <Card>
      <CardHeader icon="locate-outline" title="Damage Map">
        <View className="w-[37%] max-w-40">
          <SideControl value={side} onChange={setSide} />
        </View>
      </CardHeader>
      {sheetPhoto ? (
        <>
          <DamageMap
            side={side}
            onMarkerPress={setEditedMetadata}
            onLocationPress={canAddPhoto ? startMarker : undefined}
          />
          <View className="-mb-2.5 -mr-2.5 -mt-1.5 flex-row items-center">
            <Text variant="secondaryItalic" className="flex-1">
              {canAddPhoto
                ? 'Tap the sheet to mark a defect.'
                : 'Delete a photo to mark another defect.'}
            </Text>
            <IconButton
              icon="add-circle-outline"
              color="primary"
              label="Add a marker"
              isDisabled={!canAddPhoto}
              onPress={() => startMarker(createLocation(side))}
            />
            <IconButton
              icon="expand-outline"
              color="primary"
              label={`View ${side} photo`}
              onPress={() => setOverlay('photoViewer')}
            />
          </View>
        </>
      ) : (
        <MissingSheetPhoto
          side={side}
          onAdd={canAddPhoto ? () => setOverlay('photoSource') : undefined}
        />
      )}
      {overlay === 'photoSource' && (
        <PhotoSourceSheet role={side} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'photoViewer' && sheetPhoto && (
        <PhotoViewer
          photos={[sheetPhoto]}
          initialPhotoId={sheetPhoto.id}
          onClose={() => setOverlay(null)}
        />
      )}
      {editedMetadata && (
        <DefectPhotoSheet
          conditionForm={form}
          metadata={editedMetadata}
          allowsDeletion
          onClose={() => setEditedMetadata(null)}
        />
      )}
    </Card>
  );
}

function MissingSheetPhoto({ side, onAdd }: { side: SheetSide; onAdd?: () => void }): ReactNode {
  return (
    <View className="items-center gap-2 rounded-photo border border-dashed border-outline bg-input px-5 pb-3 pt-6">
      <CompassRose size={72} />
      <Text color="muted" className="text-center">
        {`With a photo of the ${side}, you can mark exactly where each defect is.`}
      </Text>
      {onAdd && (
        <LinkButton icon="camera-outline" label={`Photograph the ${side}`} onPress={onAdd} />
      )}
    </View>
  );
}
