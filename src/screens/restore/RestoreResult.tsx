import type { ReactNode } from 'react';

import { RecentCovers } from '@/components/backup/RecentCovers';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { EmptyState } from '@/components/ui/PageStates';
import { StatisticRow } from '@/components/ui/StatisticRow';
import type { BackupContents } from '@/domain/backup/backupContents';
import { getCountFacts } from '@/domain/backup/backupWording';
import { formatTimestamp } from '@/domain/dates/calendar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/routes';

const TITLE = 'Your vault is restored';

export function RestoreResult({ contents }: { contents: BackupContents }): ReactNode {
  const navigation = useAppNavigation();
  useAnnouncement(TITLE);
  return (
    <FormPage
      footer={<Button label="Open your vault" onPress={() => navigation.popTo('Dashboard')} />}
    >
      <EmptyState
        icon="checkmark-outline"
        title={TITLE}
        message={`Everything is as it was on ${formatTimestamp(contents.createdAt)}.`}
      >
        <RecentCovers />
        <StatisticRow statistics={getCountFacts(contents)} />
      </EmptyState>
    </FormPage>
  );
}
