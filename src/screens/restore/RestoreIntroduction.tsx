import type { ReactNode } from 'react';

import { ExplanationRow } from '@/components/backup/ExplanationRow';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

export function RestoreIntroduction(): ReactNode {
  return (
    <>
      <Card>
        <CardHeader icon="refresh-outline" title="Bring Your Vault Back" />
        <Divider />
        <ExplanationRow
          icon="folder-open-outline"
          title="Choose the file"
          description="Look for “Platemark-backup”"
        />
        <Divider />
        <ExplanationRow
          icon="shield-checkmark-outline"
          title="See what it holds"
          description="Every record and photo is checked first"
        />
        <Divider />
        <ExplanationRow
          icon="swap-horizontal-outline"
          title="Restore it"
          description="It replaces the vault on this phone"
        />
      </Card>
      <Notice
        tone="primary"
        title="Nothing changes until you confirm"
        message="If a restore cannot finish, your vault stays exactly as it was."
      />
    </>
  );
}
