import type { ReactNode } from 'react';

import { ProgressPage } from '@/components/files/ProgressPage';
import { RejectedFilePage } from '@/components/files/RejectedFilePage';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Screen } from '@/components/ui/Screen';
import { usePrepareRestore } from '@/hooks/useRestore';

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
        <ProgressPage
          icon="shield-checkmark-outline"
          title="Checking the backup"
          fraction={state.fraction}
          onCancel={cancelTask}
        />
      );
    case 'failed':
      return (
        <RejectedFilePage
          title="Nothing was restored"
          error={state.error}
          onPickAnotherFile={startTask}
        />
      );
    case 'succeeded':
      return <RestorePlanPage plan={state.result} onPickAnotherFile={startTask} />;
  }
}
