import type { ReactNode } from 'react';

import { MissingPhotosNotice } from '@/components/backup/MissingPhotosNotice';
import { ProgressPage } from '@/components/files/ProgressPage';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { LinkButton } from '@/components/ui/LinkButton';
import { describeRestoreFailure } from '@/domain/backup/backupWording';
import {
  describeLosses,
  hasDataToReplace,
  type RestoreImpact,
} from '@/domain/backup/restoreImpact';
import { formatCount, joinParts } from '@/domain/text/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRestoreBackup } from '@/hooks/useRestore';
import type { RestorePlan } from '@/services/backup/prepareRestore';
import { requestConfirmation } from '@/stores/dialogStore';

import { BackupCard } from './BackupCard';
import { ReplacedData } from './ReplacedData';
import { RestoreResult } from './RestoreResult';

interface RestorePlanPageProps {
  plan: RestorePlan;
  onPickAnotherFile: () => void;
}

/** Shows a verified backup beside the data that it replaces, then runs the restore. */
export function RestorePlanPage({ plan, onPickAnotherFile }: RestorePlanPageProps): ReactNode {
  const { file, backup, impact } = plan;
  const { status, fraction, error, startRestore } = useRestoreBackup(plan);
  useAnnouncement('The backup is checked and ready to restore');

  async function handleRestore(): Promise<void> {
    if (!hasDataToReplace(impact) || (await confirmReplacement(impact))) startRestore();
  }

  if (status === 'pending') {
    return <ProgressPage icon="refresh-outline" title="Restoring your vault" fraction={fraction} />;
  }
  if (status === 'success') return <RestoreResult contents={backup.contents} />;
  return (
    <FormPage
      errorMessage={error && describeRestoreFailure(error, file.size)}
      footer={
        <Button
          label={`Restore ${formatCount(backup.contents.itemCount, 'item')}`}
          onPress={handleRestore}
        />
      }
    >
      <BackupCard file={file} contents={backup.contents} />
      <MissingPhotosNotice titles={backup.contents.titlesWithMissingPhotos} />
      <ReplacedData impact={impact} />
      <LinkButton label="Choose another file" onPress={onPickAnotherFile} />
    </FormPage>
  );
}

function confirmReplacement(impact: RestoreImpact): Promise<boolean> {
  return requestConfirmation({
    title: 'Replace your vault?',
    message: joinParts(
      [
        'Your records, photos and settings will be replaced by those in the backup.',
        describeLosses(impact),
        'This cannot be undone.',
      ],
      ' ',
    ),
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}
