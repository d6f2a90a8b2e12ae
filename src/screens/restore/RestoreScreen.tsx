import type { ReactNode } from 'react';

import { ProgressCard } from '@/components/backup/ProgressCard';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Screen } from '@/components/ui/Screen';
import { usePrepareRestore } from '@/hooks/useBackup';

import { RejectedFile } from './RejectedFile';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestorePlanPage } from './RestorePlanPage';

export function RestoreScreen(): ReactNode {
  return (
    <Screen title="Restore a Backup">
      <RestorePage />
    </Screen>
  );
}

function RestorePage(): ReactNode {
  const { state, startTask, cancelTask } = usePrepareRestore();
  switch (state.status) {
    case 'idle':
      return (
        <FormPage footer={<Button label="Choose a backup" onPress={startTask} />}>
          <RestoreIntroduction />
        </FormPage>
      );
    case 'running':
      return (
        <FormPage footer={<Button variant="secondary" label="Cancel" onPress={cancelTask} />}>
          <ProgressCard
            icon="shield-checkmark-outline"
            title="Checking the backup"
            fraction={state.fraction}
          />
        </FormPage>
      );
    case 'failed':
      return (
        <FormPage footer={<Button label="Choose another file" onPress={startTask} />}>
          <RejectedFile error={state.error} />
        </FormPage>
      );
    case 'succeeded':
      return <RestorePlanPage plan={state.result} onPickAnotherFile={startTask} />;
  }
}
