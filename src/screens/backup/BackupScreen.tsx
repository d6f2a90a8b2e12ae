import type { ReactNode } from 'react';

import { ProgressCard } from '@/components/backup/ProgressCard';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Screen } from '@/components/ui/Screen';
import { describeBackupFailure } from '@/domain/backup/backupWording';
import { useCreateBackup } from '@/hooks/useBackup';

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
  const { state, startTask, cancelTask } = useCreateBackup();

  if (state.status === 'succeeded') return <BackupResult backup={state.result} />;
  if (state.status === 'running') {
    return (
      <FormPage footer={<Button variant="secondary" label="Cancel" onPress={cancelTask} />}>
        <ProgressCard icon="archive-outline" title="Making your backup" fraction={state.fraction} />
      </FormPage>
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
