import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/PageStates';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface ProgressPageProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omitted for a task that writes records, whose screen cannot be left until it has a result. */
  onCancel?: () => void;
}

export function ProgressPage({ icon, title, fraction, onCancel }: ProgressPageProps): ReactNode {
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  usePreventRemove(!onCancel, () => setHasTriedToLeave(true));
  return (
    <FormPage footer={onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}>
      <EmptyState icon={icon} title={title} message="Keep Platemark open until this finishes.">
        <ProgressBar label={`${Math.round(fraction * 100)}% done`} fraction={fraction} />
      </EmptyState>
      {hasTriedToLeave && <Notice tone="warning" title="Please wait for this to finish" />}
    </FormPage>
  );
}
