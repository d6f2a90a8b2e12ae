import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ProgressCard } from '@/components/backup/ProgressCard';
import { Notice } from '@/components/ui/Notice';
import { ScrollPage } from '@/components/ui/Screen';

/** Blocks leaving the screen, because the restore would overwrite an edit made meanwhile. */
export function RestoreProgress({ fraction }: { fraction: number }): ReactNode {
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  usePreventRemove(true, () => setHasTriedToLeave(true));
  return (
    <ScrollPage>
      <ProgressCard icon="refresh-outline" title="Restoring your vault" fraction={fraction} />
      {hasTriedToLeave && <Notice tone="warning" title="Please wait for the restore to finish" />}
    </ScrollPage>
  );
}
