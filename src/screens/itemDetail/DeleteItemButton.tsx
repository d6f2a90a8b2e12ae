import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorNotice } from '@/components/ui/Notice';
import type { ItemRecord } from '@/domain/records/types';
import { formatCount, joinParts } from '@/domain/text/wording';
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
  const counts: [count: number, singular: string, plural?: string][] = [
    [record.photos.length, 'photo'],
    [record.conservationEntries.length, 'treatment'],
    [record.comparisons.length, 'comparison'],
    [record.provenanceEntries.length, 'provenance entry', 'provenance entries'],
  ];
  const contents = joinParts(
    counts.map(([count, singular, plural]) => count > 0 && formatCount(count, singular, plural)),
    ', ',
  );
  return joinParts(
    [
      `“${record.item.title}” will be deleted for good${contents && `, with its ${contents}`}.`,
      record.citationLinks.length > 0 && 'The works it cites stay in your library.',
    ],
    ' ',
  );
}
