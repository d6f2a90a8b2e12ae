import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimelineRow } from '@/components/ui/TimelineRow';
import { formatProvenanceDetails } from '@/domain/provenance/provenanceText';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useToday } from '@/hooks/useServiceContext';

interface ProvenanceRowProps {
  entry: ProvenanceEntry;
  isLast: boolean;
  onPress?: () => void;
  /** The reorder controls. They are siblings of the row, so that a screen reader reaches them. */
  children?: ReactNode;
}

export function ProvenanceRow({ entry, isLast, onPress, children }: ProvenanceRowProps): ReactNode {
  const today = useToday();
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <TimelineRow
          title={entry.source}
          description={formatProvenanceDetails(entry, today)}
          note={entry.notes}
          isLast={isLast}
          onPress={onPress}
        />
      </View>
      {!!children && <View className="-mr-2.5 flex-row">{children}</View>}
    </View>
  );
}
