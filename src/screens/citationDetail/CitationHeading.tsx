import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_FRAME_CLASSES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { formatCitationLocator } from '@/domain/citations/citationText';
import { formatCitationUsage } from '@/domain/citations/citationUsageText';
import type { Citation } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

const MAX_LARGE_TITLE_LENGTH = 80;

interface CitationHeadingProps {
  citation: Citation;
  itemCount: number;
}

/** The work, set like a title page, above the heading of the items that use it. */
export function CitationHeading({ citation, itemCount }: CitationHeadingProps): ReactNode {
  const { work, author, year } = citation;
  const yearAndLocator = joinParts([year?.toString(), formatCitationLocator(citation)]);
  return (
    <View className="gap-5 pb-2">
      <View style={SHADOWS.card} className={`p-2 ${CARD_FRAME_CLASSES}`}>
        <View className="items-center gap-2 rounded-photo border border-outline px-4 py-6">
          <Icon name="book-outline" size={26} color="heading" />
          <Text
            role="heading"
            selectable
            variant={work.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'itemTitle'}
            className="text-center"
          >
            {work}
          </Text>
          {author !== null && (
            <Text selectable variant="bodyItalic" className="text-center">
              {author}
            </Text>
          )}
          {yearAndLocator !== '' && (
            <>
              <View className="my-1 h-[3px] w-14 border-y border-outline" />
              <Text color="muted" className="text-center">
                {yearAndLocator}
              </Text>
            </>
          )}
        </View>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {formatCitationUsage(itemCount)}
        </Text>
        {itemCount === 0 && (
          <Text color="muted">To cite it, open a sheet’s Provenance & References.</Text>
        )}
      </View>
    </View>
  );
}
