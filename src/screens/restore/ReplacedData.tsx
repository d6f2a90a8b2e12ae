import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { getCountFacts } from '@/domain/backup/backupWording';
import {
  describeLosses,
  hasDataToReplace,
  type RestoreImpact,
} from '@/domain/backup/restoreImpact';
import { useAppNavigation } from '@/navigation/routes';

export function ReplacedData({ impact }: { impact: RestoreImpact }): ReactNode {
  const navigation = useAppNavigation();
  if (!hasDataToReplace(impact)) {
    return (
      <Notice
        tone="primary"
        icon="shield-checkmark-outline"
        title="Checked and ready"
        message="The vault on this phone is empty, so only its settings will be replaced."
      />
    );
  }

  const losses = describeLosses(impact);
  return (
    <>
      <Card>
        <CardHeader
          icon="phone-portrait-outline"
          title="What It Replaces"
          subtitle="This phone’s vault and settings"
        />
        <StatisticRow statistics={getCountFacts(impact)} />
      </Card>
      {losses !== '' && (
        <Notice tone="warning" title="Some work is only on this phone" message={losses}>
          <LinkButton
            label="Back up this phone first"
            onPress={() => navigation.navigate('Backup')}
          />
        </Notice>
      )}
    </>
  );
}
