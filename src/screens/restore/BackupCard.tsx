import type { ReactNode } from 'react';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import type { BackupContents } from '@/domain/backup/backupContents';
import { getCountFacts } from '@/domain/backup/backupWording';
import { formatTimestamp } from '@/domain/dates/calendar';
import { formatFileSize } from '@/domain/files/fileWording';
import type { PickedFile } from '@/platform/files/fileExchange';

interface BackupCardProps {
  file: PickedFile;
  contents: BackupContents;
}

export function BackupCard({ file, contents }: BackupCardProps): ReactNode {
  return (
    <Card>
      <CardHeader
        icon="archive-outline"
        title="In This Backup"
        subtitle={`${formatTimestamp(contents.createdAt)} · ${formatFileSize(file.size)}`}
      />
      <StatisticRow statistics={getCountFacts(contents)} />
      <Divider />
      <Text variant="secondary" numberOfLines={2} className="text-center">
        {file.name}
      </Text>
    </Card>
  );
}
