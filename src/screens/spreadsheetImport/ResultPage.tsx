import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { FormPage } from '@/components/ui/FormPage';
import { EmptyState } from '@/components/ui/PageStates';
import { formatCount } from '@/domain/text/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteItems } from '@/hooks/useItems';
import { useOpenDashboard } from '@/hooks/useOpenDashboard';
import type { CompletedImport } from '@/hooks/useSpreadsheetImport';
import { requestConfirmation } from '@/stores/dialogStore';

import { AddedItemsCard } from './AddedItemsCard';
import { WarningsNotice } from './WarningsNotice';

interface ResultPageProps {
  result: CompletedImport;
  onUndone: () => void;
}

export function ResultPage({ result: { plan, itemIds }, onUndone }: ResultPageProps): ReactNode {
  const openDashboard = useOpenDashboard();
  const deleteItems = useDeleteItems();
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    'Could not undo — please try again',
  );
  const itemCountText = formatCount(itemIds.length, 'item');
  const title = `${itemCountText} imported`;
  useAnnouncement(title);

  async function undoImport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${itemCountText} just added. The rest of your vault and your file stay as they are.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteItems(itemIds)))) onUndone();
  }

  const footer = (
    <Columns>
      <Button label="Undo" variant="secondary" isBusy={isRunning} onPress={undoImport} />
      <Button label="Done" isDisabled={isRunning} onPress={() => openDashboard('all')} />
    </Columns>
  );
  const skippedText =
    plan.existingCount > 0
      ? `${formatCount(plan.existingCount, 'other was', 'others were')} already in your vault. `
      : '';
  return (
    <FormPage footer={footer} errorMessage={errorMessage}>
      <EmptyState
        icon="checkmark-outline"
        title={title}
        message={`${skippedText}You can undo this until you leave.`}
      />
      <WarningsNotice warnings={plan.warnings} />
      <AddedItemsCard records={plan.records} />
    </FormPage>
  );
}
