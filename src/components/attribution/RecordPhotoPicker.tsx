import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Item, ItemRecord, Photo } from '@/domain/records/types';

export interface RecordPhotoPickerProps {
  record: ItemRecord;
  onSelect: (photo: Photo, item: Item) => void;
}

/** Offers the photos of `record`, except its reference photos, which show other sheets. */
export function RecordPhotoPicker({ record, onSelect }: RecordPhotoPickerProps): ReactNode {
  const photos = record.photos.filter(({ role }) => role !== 'reference');
  if (photos.length === 0) {
    return <Text variant="secondaryItalic">This sheet has no photo to copy yet.</Text>;
  }
  return (
    <Field label="Copy one of its photos">
      <PhotoGrid>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Copy photo ${index + 1}, ${photo.caption ?? photo.role}`}
            onPress={() => onSelect(photo, record.item)}
            className="active:opacity-70"
          >
            <Thumbnail thumbnailName={photo.thumbnailName} className="aspect-[4/3] w-full" />
          </Pressable>
        ))}
      </PhotoGrid>
    </Field>
  );
}
