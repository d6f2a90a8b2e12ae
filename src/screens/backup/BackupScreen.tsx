import type { ReactNode } from 'react';

import { ProgressPage } from '@/components/files/ProgressPage';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Screen } from '@/components/ui/Screen';
import { describeBackupFailure } from '@/domain/backup/backupWording';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { createBackup } from '@/services/backup/createBackup';

import { BackupIntroduction } from './BackupIntroduction';
import { BackupResult } from './BackupResult';

export function BackupScreen(): ReactNode {
  return (
    <Screen title="Back Up Everything">
      <BackupPage />
    </Screen>
  );
}

function BackupPage(): ReactNode {
  const { state, startTask, cancelTask } = useCancellableTask(createBackup);

  if (state.status === 'succeeded') return <BackupResult backup={state.result} />;
  if (state.status === 'running') {
    return (
      <ProgressPage
        icon="archive-outline"
        title="Making your backup"
        fraction={state.fraction}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <FormPage
      errorMessage={state.status === 'failed' ? describeBackupFailure(state.error) : null}
      footer={<Button label="Make a backup" onPress={startTask} />}
    >
      <BackupIntroduction />
    </FormPage>
  );
}
