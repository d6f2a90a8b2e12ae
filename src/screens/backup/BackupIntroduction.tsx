import type { ReactNode } from 'react';

import { RecentCovers } from '@/components/backup/RecentCovers';
import { DescriptionList, type DescriptionEntry } from '@/components/settings/DescriptionList';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { describeLastBackup } from '@/domain/settings/lastBackup';
import { formatCount } from '@/domain/text/wording';
import { useFilterCounts } from '@/hooks/useItemSearch';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSettings } from '@/hooks/useSettings';

export function BackupIntroduction(): ReactNode {
  const { getCurrentTime } = useServiceContext();
  const { lastBackupAt } = useSettings();
  const counts = useFilterCounts().data;
  const contents: DescriptionEntry[] = [
    {
      icon: 'map-outline',
      title: counts ? formatCount(counts.all, 'item') : 'Every item',
      description: 'With grades, attribution and provenance',
    },
    {
      icon: 'images-outline',
      title: 'Every photo',
      description: 'With captions and damage markers',
    },
    {
      icon: 'library-outline',
      title: 'Citations and settings',
      description: 'So a new phone picks up where you left off',
    },
  ];
  return (
    <>
      <Card>
        <CardHeader
          icon="archive-outline"
          title="Your Vault in One File"
          subtitle={describeLastBackup(lastBackupAt, getCurrentTime())}
        />
        <RecentCovers />
        <DescriptionList entries={contents} />
      </Card>
      <Notice
        tone="primary"
        title="You choose where it goes"
        message="A backup is an ordinary zip file with no password. Anyone who has it can read your records, prices included."
      />
    </>
  );
}
