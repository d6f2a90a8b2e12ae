import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankChart } from '@/components/ui/CompassRose';
import { useServiceContext } from '@/hooks/useServiceContext';

interface ThumbnailProps {
  /** Null shows the compass rose. */
  thumbnailName: string | null;
  /** Sets the size. */
  className: string;
}

export function Thumbnail({ thumbnailName, className }: ThumbnailProps): ReactNode {
  const { photoStorage } = useServiceContext();
  return (
    <View aria-hidden className={`overflow-hidden rounded-photo bg-background ${className}`}>
      {thumbnailName === null ? (
        <BlankChart />
      ) : (
        <Image
          source={{ uri: photoStorage.getUri(thumbnailName) }}
          recyclingKey={thumbnailName}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
