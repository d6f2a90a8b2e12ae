import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Text } from '@/components/ui/Text';
import { countMarkersOn } from '@/domain/photos/markers';
import { isSheetSide, PHOTO_ROLE_LABELS, type PhotoRole } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';
import { formatCount } from '@/domain/text/wording';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useRecord } from '@/hooks/useRecordEditor';
import type { PhotoSource } from '@/platform/photos/photoPicker';

import { PhotoImportNotice } from './PhotoImportNotice';
import { PhotoSourceButtons } from './PhotoSourceButtons';

const PHOTO_TIPS: Partial<Record<PhotoRole, string>> = {
  front: 'Lay the sheet flat in even light, with all its margins in the frame.',
  back: 'The back shows text, stamps and old repairs.',
  detail: 'A cartouche, an imprint or a watermark. You can choose several at once.',
};

interface PhotoSourceSheetProps {
  role: PhotoRole;
  replacedPhoto?: Photo;
  onClose: () => void;
}

/** Adds a photo to the record, or replaces one. It stays open until the photo is stored. */
export function PhotoSourceSheet({
  role,
  replacedPhoto,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { photos } = useRecord();
  const { status, createMetadata, pickPhotos } = usePhotoImport();
  const isWorking = status.kind === 'working';

  async function handleSelect(source: PhotoSource): Promise<void> {
    const metadata = replacedPhoto ?? createMetadata(role);
    const allowsMultiple = !replacedPhoto && !isSheetSide(role);
    if (await pickPhotos({ source, metadata, allowsMultiple })) onClose();
  }

  function handleClose(): void {
    if (!isWorking) onClose();
  }

  return (
    <BottomSheet
      title={replacedPhoto ? 'Replace Photo' : `${PHOTO_ROLE_LABELS[role]} Photo`}
      onClose={handleClose}
      footer={<PhotoSourceButtons isDisabled={isWorking} onSelect={handleSelect} />}
    >
      <Text color="muted">
        {replacedPhoto
          ? describeReplacement(countMarkersOn(replacedPhoto, photos))
          : PHOTO_TIPS[role]}
      </Text>
      <PhotoImportNotice status={status} />
    </BottomSheet>
  );
}

function describeReplacement(markerCount: number): string {
  if (markerCount === 0) return 'The new picture takes the place of this one, which is deleted.';
  const markers = formatCount(
    markerCount,
    'marker keeps its position',
    'markers keep their positions',
  );
  return `Your defect photos stay, and ${markers} on the new picture. Frame the sheet the same way, then check the damage map.`;
}
