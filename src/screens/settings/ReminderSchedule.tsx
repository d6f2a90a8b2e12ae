import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ControlRow } from '@/components/ui/ListRow';
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/reminders/timeOfDay';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { WeekdayControl } from './WeekdayControl';

export function ReminderSchedule({ statusText }: { statusText: string | null }): ReactNode {
  const { TimePicker } = useServiceContext();
  const { reminderDay, reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <WeekdayControl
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
