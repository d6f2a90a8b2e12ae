import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { BackupSummary } from '@/components/backup/BackupSummary';
import { ExportFileActions } from '@/components/files/ExportFileActions';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { CreatedBackup } from '@/services/backup/createBackup';
import { requestConfirmation } from '@/stores/dialogStore';

/** The backup counts as made only once its file has left the cache directory. */
export function BackupResult({ backup }: { backup: CreatedBackup }): ReactNode {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const [isDelivered, setIsDelivered] = useState(false);
  useAnnouncement('Your backup is ready to save');

  usePreventRemove(!isDelivered, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  function handleDelivered(): void {
    setIsDelivered(true);
    updateSettings({ lastBackupAt: backup.contents.createdAt });
  }

  return (
    <FormPage footer={<ExportFileActions file={backup.file} onDelivered={handleDelivered} />}>
      <BackupSummary
        title={isDelivered ? 'Your Backup' : 'Ready to Save'}
        file={backup.file}
        contents={backup.contents}
      />
      <Notice
        tone="primary"
        title="Keep a copy away from this phone"
        message="Save it to a cloud drive or send it to your computer, so that losing the phone does not lose your records."
      />
    </FormPage>
  );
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
