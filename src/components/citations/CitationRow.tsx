import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CitationContent } from '@/domain/citations/citationForm';
import { formatCitationDetails } from '@/domain/citations/citationText';
import { joinParts } from '@/domain/text/wording';

interface CitationRowProps {
  citation: CitationContent;
  onPress: () => void;
  icon?: IconName;
  /** A further line that says what a tap does. */
  hint?: string;
}

export function CitationRow({
  citation,
  onPress,
  icon = 'chevron-forward',
  hint,
}: CitationRowProps): ReactNode {
  const details = formatCitationDetails(citation);
  return (
    <Pressable
      role="button"
      aria-label={joinParts([citation.work, details], ', ')}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="bodyItalic" numberOfLines={3}>
          {citation.work}
        </Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
        {!!hint && (
          <Text variant="secondaryStrong" color="primary">
            {hint}
          </Text>
        )}
      </View>
      <Icon name={icon} color="muted" />
    </Pressable>
  );
}
