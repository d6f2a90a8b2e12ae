import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { SwitchRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { describeNextReminder } from '@/domain/reminders/weeklyReminder';
import { useRefreshReminder, useReminderStatus } from '@/hooks/useReminder';
import { useSettings } from '@/hooks/useSettings';

import { PermissionNotice } from './PermissionNotice';
import { ReminderSchedule } from './ReminderSchedule';
import { useReminderSwitch } from './useReminderSwitch';

export function RemindersCard(): ReactNode {
  const { isOn, setIsOn, isPermissionMissing, canRequestPermission, errorMessage } =
    useReminderSwitch();
  const { remindersOn } = useSettings();
  const status = useReminderStatus();
  const refreshReminder = useRefreshReminder();
  return (
    <Card>
      <CardHeader title="Reminders" icon="notifications-outline" />
      <SwitchRow
        title="Data-gap reminders"
        description={
          isOn ? 'Weekly, only when details are missing' : 'Off: no weekly note of missing details'
        }
        value={isOn}
        onChange={setIsOn}
      />
      <ErrorNotice message={errorMessage} />
      {isPermissionMissing && (
        <PermissionNotice canRequest={canRequestPermission} onRequest={() => setIsOn(true)} />
      )}
      {!isPermissionMissing && status?.kind === 'failed' && (
        <Notice
          tone="danger"
          title="Could not update the reminder"
          message="Your records are not affected."
        >
          <LinkButton label="Try again" onPress={refreshReminder} />
        </Notice>
      )}
      {remindersOn && (
        <ReminderSchedule
          statusText={status ? describeNextReminder(status, isPermissionMissing) : null}
        />
      )}
    </Card>
  );
}
