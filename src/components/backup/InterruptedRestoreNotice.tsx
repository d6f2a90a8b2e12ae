import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useInterruptedRestore } from '@/hooks/useRestore';
import { useAppNavigation } from '@/navigation/routes';

/** Belongs on the first screen of a launch. */
export function InterruptedRestoreNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { wasInterrupted, dismissNotice } = useInterruptedRestore();
  if (!wasInterrupted) return null;

  function handleRetry(): void {
    dismissNotice();
    navigation.navigate('Restore');
  }

  return (
    <Notice
      tone="warning"
      title="A restore was interrupted"
      message="Platemark was closed while restoring a backup. Your vault was not harmed."
    >
      <LinkButton label="Restore again" onPress={handleRetry} />
      <LinkButton label="Dismiss" onPress={dismissNotice} />
    </Notice>
  );
}
