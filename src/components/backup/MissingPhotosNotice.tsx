import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatTitleList } from '@/domain/backup/backupWording';

export function MissingPhotosNotice({ titles }: { titles: string[] }): ReactNode {
  if (titles.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Some photos are not in this backup"
      message={`A photo of ${formatTitleList(titles)} could not be read when the backup was made. Everything else is included.`}
    />
  );
}
