import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FEATURE_TYPE_LABELS } from '@/domain/attribution/attributionTerms';
import { getOwnPhotos, type ComparisonWithPhotos } from '@/domain/attribution/comparisons';
import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Citation } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { CitationLine } from './CitationLine';
import { ResultBadge } from './ResultBadge';

interface ComparisonCardProps {
  comparison: ComparisonWithPhotos;
  citation: Citation | undefined;
  onEdit: () => void;
  onViewPhotos: () => void;
}

export function ComparisonCard({
  comparison,
  citation,
  onEdit,
  onViewPhotos,
}: ComparisonCardProps): ReactNode {
  const { featureType, candidateMaker, observation, referenceText, result } = comparison;
  const title = joinParts([FEATURE_TYPE_LABELS[featureType], candidateMaker]);
  const photos = getOwnPhotos(comparison);

  return (
    // Not accessible itself, so that a screen reader reaches the text and both buttons inside.
    <Pressable accessible={false} tabIndex={-1} onPress={onEdit} className="active:opacity-80">
      <Card>
        <View className="flex-row items-start gap-2">
          <Text role="heading" variant="label" className="flex-1">
            {title}
          </Text>
          <ResultBadge result={result} />
        </View>
        {photos.length > 0 && (
          <Pressable
            role="button"
            aria-label={`Compare photos: ${title}`}
            onPress={onViewPhotos}
            className="active:opacity-70"
          >
            <Columns>
              {photos.map((photo) => (
                <View key={photo.id} className="gap-0.5">
                  <Thumbnail
                    thumbnailName={photo.thumbnailName}
                    className={`w-full ${photos.length === 1 ? 'aspect-[2/1]' : 'aspect-[4/3]'}`}
                  />
                  <Text variant="secondary">{PHOTO_ROLE_LABELS[photo.role]}</Text>
                </View>
              ))}
            </Columns>
          </Pressable>
        )}
        <View className="flex-row items-end">
          <View className="flex-1 gap-0.5">
            <Text>{observation}</Text>
            {referenceText !== null && <Text variant="secondary">{referenceText}</Text>}
            {citation && <CitationLine citation={citation} />}
          </View>
          <View className="-mb-2.5 -mr-2.5 -mt-3">
            <IconButton
              icon="create-outline"
              label={`Edit comparison: ${title}`}
              color="muted"
              onPress={onEdit}
            />
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
