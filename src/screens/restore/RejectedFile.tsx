import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/PageStates';
import { describeVerificationFailure } from '@/domain/backup/backupWording';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function RejectedFile({ error }: { error: unknown }): ReactNode {
  const message = describeVerificationFailure(error);
  useAnnouncement(message);
  return (
    <>
      <EmptyState icon="alert-circle-outline" title="Nothing was restored" message={message} />
      <Notice tone="primary" icon="shield-checkmark-outline" title="Your vault is unchanged" />
    </>
  );
}
