import type { ReactNode } from 'react';

import { DescriptionList, type DescriptionEntry } from '@/components/settings/DescriptionList';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

const STEPS: DescriptionEntry[] = [
  {
    icon: 'folder-open-outline',
    title: 'Choose the file',
    description: 'Look for “Platemark-backup”',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'See what it holds',
    description: 'Every record and photo is checked first',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Restore it',
    description: 'It replaces the vault on this phone',
  },
];

export function RestoreIntroduction(): ReactNode {
  return (
    <>
      <Card>
        <CardHeader icon="refresh-outline" title="Bring Your Vault Back" />
        <Divider />
        <DescriptionList entries={STEPS} />
      </Card>
      <Notice
        tone="primary"
        title="Nothing changes until you confirm"
        message="If a restore cannot finish, your vault stays exactly as it was."
      />
    </>
  );
}
