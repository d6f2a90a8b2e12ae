import type { ReactNode } from 'react';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import type { BackupContents } from '@/domain/backup/backupContents';
import { formatFileSize, formatTitleList, getCountFacts } from '@/domain/backup/backupWording';
import { formatTimestamp } from '@/domain/dates/calendar';

interface BackupSummaryProps {
  title: string;
  file: { name: string; size: number };
  contents: BackupContents;
}

/** The card that shows what a backup holds, followed by a warning when it lacks photos. */
export function BackupSummary({ title, file, contents }: BackupSummaryProps): ReactNode {
  const { createdAt, titlesWithMissingPhotos } = contents;
  return (
    <>
      <Card>
        <CardHeader
          icon="archive-outline"
          title={title}
          subtitle={`${formatTimestamp(createdAt)} · ${formatFileSize(file.size)}`}
        />
        <StatisticRow statistics={getCountFacts(contents)} />
        <Divider />
        <Text variant="secondary" numberOfLines={2} className="text-center">
          {file.name}
        </Text>
      </Card>
      {titlesWithMissingPhotos.length > 0 && (
        <Notice
          tone="warning"
          title="Some photos are not in this backup"
          message={`A photo of ${formatTitleList(titlesWithMissingPhotos)} could not be read when the backup was made. Everything else is included.`}
        />
      )}
    </>
  );
}
