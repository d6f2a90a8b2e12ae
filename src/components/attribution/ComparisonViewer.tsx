import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { DarkOverlay } from '@/components/ui/DarkOverlay';
import { Text } from '@/components/ui/Text';
import { FEATURE_GROUP_LABELS, type ComparisonResult } from '@/domain/attribution/attributionTerms';
import { setComparisonResult, type ComparisonWithPhotos } from '@/domain/attribution/comparisons';
import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { showErrorToast } from '@/stores/toastStore';

import { ResultControl } from './ResultControl';

interface ComparisonViewerProps {
  comparison: ComparisonWithPhotos;
  onClose: () => void;
}

/** Shows the photos of a comparison together. Each zooms independently. */
export function ComparisonViewer({ comparison, onClose }: ComparisonViewerProps): ReactNode {
  const { applyUpdate } = useRecordEditor();
  const { width, height } = useWindowDimensions();
  const { photo, referencePhoto, referenceText, candidateMaker } = comparison;

  function handleResultChange(result: ComparisonResult): void {
    applyUpdate(setComparisonResult(comparison.id, result)).catch(showErrorToast);
  }

  return (
    <DarkOverlay
      title={`Compare ${FEATURE_GROUP_LABELS[comparison.featureType]}`}
      onClose={onClose}
    >
      <View className={`flex-1 gap-2 px-2 ${width > height ? 'flex-row' : 'flex-col'}`}>
        {photo && <PhotoPane photo={photo} />}
        {referencePhoto && (
          <PhotoPane photo={referencePhoto} description={referenceText ?? candidateMaker} />
        )}
      </View>
      <View className="w-full max-w-content gap-2 self-center px-4 py-3">
        <Text variant="secondaryItalic" color="header" className="text-center">
          {`Pinch ${photo && referencePhoto ? 'either' : 'the'} picture to look closer`}
        </Text>
        <ResultControl value={comparison.result} onChange={handleResultChange} />
      </View>
    </DarkOverlay>
  );
}

function PhotoPane({
  photo,
  description,
}: {
  photo: Photo;
  description?: string | null;
}): ReactNode {
  return (
    <View className="flex-1 overflow-hidden rounded-photo bg-text">
      <ZoomablePhoto photo={photo} />
      <View className="pointer-events-none absolute inset-x-2 bottom-2 flex-row">
        <View className="shrink rounded-badge bg-viewer px-2 py-0.5 opacity-90">
          <Text variant="badge" color="surface" numberOfLines={1}>
            {joinParts([PHOTO_ROLE_LABELS[photo.role], description])}
          </Text>
        </View>
      </View>
    </View>
  );
}
