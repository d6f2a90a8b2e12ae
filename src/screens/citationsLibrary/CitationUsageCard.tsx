import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CitationRow } from '@/components/citations/CitationRow';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { CARD_FRAME_CLASSES } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { formatCitationUsage } from '@/domain/citations/citationUsageText';
import type { CitationUsage } from '@/hooks/useCitations';
import { useAppNavigation } from '@/navigation/routes';

export function CitationUsageCard({ usage }: { usage: CitationUsage }): ReactNode {
  const navigation = useAppNavigation();
  const { citation, itemCount, previewItems } = usage;
  return (
    <View
      testID="citation-card"
      style={SHADOWS.card}
      className={`my-1.5 gap-2 px-4 pb-4 pt-3.5 ${CARD_FRAME_CLASSES}`}
    >
      <CitationRow
        citation={citation}
        onPress={() => navigation.navigate('CitationDetail', { citationId: citation.id })}
      />
      <View className="flex-row items-center gap-2">
        {previewItems.map(({ itemId, title, thumbnailName }) => (
          <Pressable
            key={itemId}
            role="button"
            aria-label={`Open ${title}`}
            onPress={() => navigation.navigate('ItemDetail', { itemId })}
            className="active:opacity-60"
          >
            <Thumbnail thumbnailName={thumbnailName} className="h-11 w-14" />
          </Pressable>
        ))}
        <Text variant="secondary" className="flex-1">
          {formatCitationUsage(itemCount)}
        </Text>
      </View>
    </View>
  );
}
