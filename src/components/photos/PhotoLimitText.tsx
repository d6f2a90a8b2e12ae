import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';

/** Replaces an AddPhotoTile when the item has MAX_PHOTOS_PER_ITEM photos. */
export function PhotoLimitText(): ReactNode {
  return (
    <Text variant="secondary">
      {`This sheet already has ${MAX_PHOTOS_PER_ITEM} photos. Delete one to add another.`}
    </Text>
  );
}
