import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MissingPhotosNotice } from '@/components/backup/MissingPhotosNotice';
import { ExportFileActions } from '@/components/files/ExportFileActions';
import { FinishedFileCard } from '@/components/files/FinishedFileCard';
import { Divider } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { getCountFacts } from '@/domain/backup/backupWording';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { CreatedBackup } from '@/services/backup/createBackup';
import { requestConfirmation } from '@/stores/dialogStore';

/** The backup counts as made only once its file has left the cache directory. */
export function BackupResult({ backup }: { backup: CreatedBackup }): ReactNode {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const [isDelivered, setIsDelivered] = useState(false);

  usePreventRemove(!isDelivered, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  function handleDelivered(): void {
    setIsDelivered(true);
    updateSettings({ lastBackupAt: backup.contents.createdAt });
  }

  async function handleShareClosed(): Promise<void> {
    if (!isDelivered && (await confirmSent())) handleDelivered();
  }

  return (
    <FormPage
      footer={
        <ExportFileActions
          file={backup.file}
          onSaved={handleDelivered}
          onShareClosed={handleShareClosed}
        />
      }
    >
      <FinishedFileCard title="Your backup is ready" file={backup.file}>
        <Divider />
        <StatisticRow statistics={getCountFacts(backup.contents)} />
      </FinishedFileCard>
      <MissingPhotosNotice titles={backup.contents.titlesWithMissingPhotos} />
      <Notice
        tone="primary"
        title="Keep a copy away from this phone"
        message="Save it to a cloud drive or send it to your computer, so that losing the phone does not lose your records."
      />
    </FormPage>
  );
}

function confirmSent(): Promise<boolean> {
  return requestConfirmation({
    title: 'Did you send the backup?',
    message: 'It counts as your last backup once you have a copy outside Platemark.',
    confirmLabel: 'Yes',
    cancelLabel: 'Not yet',
  });
}

function confirmLeave(): Promise<boolean> {
  return requestConfirmation({
    title: 'Leave without saving?',
    message: 'This backup is not kept until you save or share it.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
}
