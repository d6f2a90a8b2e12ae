import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorNotice } from '@/components/ui/Notice';
import type { ItemRecord } from '@/domain/records/types';
import { formatCount, formatList, joinParts } from '@/domain/text/wording';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteItems } from '@/hooks/useItems';
import { useRecord } from '@/hooks/useRecordEditor';
import { useAppNavigation } from '@/navigation/routes';
import { requestConfirmation } from '@/stores/dialogStore';

export function DeleteItemButton(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  const deleteItems = useDeleteItems();
  const { runAction, errorMessage } = useAsyncAction('Could not delete — please try again');

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this sheet?',
      message: describeDeletion(record),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteItems([record.item.id]))))
      navigation.popTo('Dashboard');
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <LinkButton
        icon="trash-outline"
        color="danger"
        label="Delete this sheet"
        className="self-center"
        onPress={handleDelete}
      />
    </>
  );
}

function describeDeletion(record: ItemRecord): string {
  const countsByNoun = {
    photo: record.photos.length,
    treatment: record.conservationEntries.length,
    comparison: record.comparisons.length,
    source: record.provenanceEntries.length,
  };
  const contents = formatList(
    Object.entries(countsByNoun).map(([noun, count]) => count > 0 && formatCount(count, noun)),
  );
  return joinParts(
    [
      `“${record.item.title}” will be deleted for good${contents && `, along with ${contents}`}.`,
      record.citationLinks.length > 0 && 'The works it cites stay in your library.',
    ],
    ' ',
  );
}
