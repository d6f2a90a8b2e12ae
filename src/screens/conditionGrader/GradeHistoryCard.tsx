import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeBadge } from '@/components/record/GradeBadge';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TimelineRow } from '@/components/ui/TimelineRow';
import { describeChecklist, describeOverride } from '@/domain/condition/conditionText';
import { formatTimestamp } from '@/domain/dates/calendar';
import { useRecord } from '@/hooks/useRecordEditor';

export function GradeHistoryCard(): ReactNode {
  const entries = [...useRecord().condition.gradeHistory].reverse();
  return (
    <Card>
      <CardHeader icon="ribbon-outline" title="Grade History" />
      {entries.length > 0 ? (
        <View>
          {entries.map((entry, index) => (
            <TimelineRow
              key={index}
              title={formatTimestamp(entry.gradedAt)}
              description={describeChecklist(entry)}
              note={describeOverride(entry)}
              isLast={index === entries.length - 1}
            >
              <GradeBadge grade={entry.finalGrade} />
            </TimelineRow>
          ))}
        </View>
      ) : (
        <Text color="muted">
          Every grade you save is kept here with its date and defects, so you can see what a
          treatment changed.
        </Text>
      )}
    </Card>
  );
}
