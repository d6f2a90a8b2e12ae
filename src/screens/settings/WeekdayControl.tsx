import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ControlRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Select } from '@/components/ui/Select';
import { WEEKDAY_NAMES } from '@/domain/reminders/weeklyReminder';

/** Seven 44 pt segments, and the padding of the page and the card. */
const MIN_SEGMENTED_WINDOW_WIDTH = 380;

const LABEL = 'Reminder day';
const LIST_OPTIONS = WEEKDAY_NAMES.map((name, dayIndex) => ({ value: dayIndex, label: name }));
const SEGMENT_OPTIONS = LIST_OPTIONS.map(({ value, label }) => ({
  value,
  label: label.slice(0, 3),
  accessibilityLabel: label,
}));

interface WeekdayControlProps {
  value: number;
  onChange: (dayIndex: number) => void;
}

export function WeekdayControl(props: WeekdayControlProps): ReactNode {
  const { width } = useWindowDimensions();
  if (width >= MIN_SEGMENTED_WINDOW_WIDTH) {
    return <SegmentedControl label={LABEL} options={SEGMENT_OPTIONS} {...props} />;
  }
  return (
    <ControlRow title="Day">
      <Select label={LABEL} appearance="chip" options={LIST_OPTIONS} {...props} />
    </ControlRow>
  );
}
