import type { Collection } from '@/domain/records/types';
import { formatCount, joinParts } from '@/domain/text/wording';

import { countCollection, type CollectionCounts } from './backupContents';

/** The counts of the current collection, and what a restore takes from it. */
export interface RestoreImpact extends CollectionCounts {
  /** Items that the backup does not have. */
  removedItemCount: number;
  /** Items that were saved later than their version in the backup. */
  revertedItemCount: number;
  draftCount: number;
}

export function getRestoreImpact(
  current: Collection,
  restored: Collection,
  draftCount: number,
): RestoreImpact {
  const restoredItems = new Map(restored.records.map(({ item }) => [item.id, item]));
  let removedItemCount = 0;
  let revertedItemCount = 0;
  for (const { item } of current.records) {
    const restoredItem = restoredItems.get(item.id);
    if (!restoredItem) removedItemCount++;
    else if (item.updatedAt > restoredItem.updatedAt) revertedItemCount++;
  }
  return { ...countCollection(current), removedItemCount, revertedItemCount, draftCount };
}

export function hasDataToReplace({ itemCount, citationCount, draftCount }: RestoreImpact): boolean {
  return itemCount + citationCount + draftCount > 0;
}

/** Names the work that only this phone has. Returns an empty string when there is none. */
export function describeLosses(impact: RestoreImpact): string {
  const { removedItemCount, revertedItemCount, draftCount } = impact;
  return joinParts(
    [
      removedItemCount > 0 &&
        `${formatCount(removedItemCount, 'item')} not in the backup will be deleted.`,
      revertedItemCount > 0 &&
        `Later changes to ${formatCount(revertedItemCount, 'item')} will be lost.`,
      draftCount > 0 && `${formatCount(draftCount, 'unsaved draft')} will be discarded.`,
    ],
    ' ',
  );
}
