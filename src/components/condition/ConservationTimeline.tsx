import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TimelineRow } from '@/components/ui/TimelineRow';
import {
  describeConservationEntry,
  sortConservationEntries,
} from '@/domain/condition/conservation';
import type { ConservationEntry } from '@/domain/records/types';
import { useToday } from '@/hooks/useServiceContext';

interface ConservationTimelineProps {
  entries: ConservationEntry[];
  onEdit?: (entry: ConservationEntry) => void;
}

export function ConservationTimeline({ entries, onEdit }: ConservationTimelineProps): ReactNode {
  const today = useToday();
  return (
    <View>
      {sortConservationEntries(entries, today).map((entry, index) => (
        <TimelineRow
          key={entry.id}
          title={entry.work}
          description={describeConservationEntry(entry, today)}
          isLast={index === entries.length - 1}
          onPress={onEdit && (() => onEdit(entry))}
        >
          {onEdit && <Icon name="chevron-forward" color="muted" />}
        </TimelineRow>
      ))}
    </View>
  );
}
