import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ControlRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/reminders/timeOfDay';
import { WEEKDAY_NAMES } from '@/domain/reminders/weeklyReminder';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, dayIndex) => ({
  value: dayIndex,
  label: name.slice(0, 3),
  accessibilityLabel: name,
}));

export function ReminderSchedule({ statusText }: { statusText: string | null }): ReactNode {
  const { TimePicker } = useServiceContext();
  const { reminderDay, reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SegmentedControl
        label="Reminder day"
        options={WEEKDAY_OPTIONS}
        value={reminderDay}
        onChange={(dayIndex) => updateSettings({ reminderDay: dayIndex })}
      />
      <ControlRow title="Time" description={statusText}>
        <TimePicker
          label="Reminder time"
          value={parseTimeOfDay(reminderTime)}
          onChange={(time) => updateSettings({ reminderTime: formatTimeOfDay(time) })}
          renderButton={(openPicker) => (
            <Chip
              label={reminderTime}
              accessibilityLabel={`Time: ${reminderTime}`}
              onPress={openPicker}
            />
          )}
        />
      </ControlRow>
    </>
  );
}
