import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { EmptyState } from '@/components/ui/PageStates';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface ProgressCardProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressCard({ icon, title, fraction }: ProgressCardProps): ReactNode {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message="Keep Platemark open. With many photos this can take a few minutes."
    >
      <ProgressBar label={`${Math.round(fraction * 100)}% done`} fraction={fraction} />
    </EmptyState>
  );
}
