import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';

import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';
import { useServiceContext } from '@/hooks/useServiceContext';

/** The whole photo at full resolution. Its thumbnail shows until it is decoded. */
export function PhotoImage({ photo, style }: { photo: Photo; style: ImageStyle }): ReactNode {
  const { photoStorage } = useServiceContext();
  return (
    <Image
      accessibilityLabel={photo.caption ?? `${PHOTO_ROLE_LABELS[photo.role]} photo`}
      source={{ uri: photoStorage.getUri(photo.fileName) }}
      placeholder={{ uri: photoStorage.getUri(photo.thumbnailName) }}
      placeholderContentFit="contain"
      contentFit="contain"
      // A disk cache would keep a copy of a deleted photo, and downscaling would blur the zoom.
      cachePolicy="memory"
      allowDownscaling={false}
      style={style}
    />
  );
}
