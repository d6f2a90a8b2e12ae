import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isSameMaker } from '@/domain/attribution/evidence';
import { trimTextFields } from '@/domain/records/prepareRecordForSave';
import { setItemFields } from '@/domain/records/recordUpdates';
import type { Item } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';
import { requestConfirmation } from '@/stores/dialogStore';
import { showErrorToast } from '@/stores/toastStore';

import { EvidenceList } from './EvidenceList';

export function EvidenceCard(): ReactNode {
  const record = useRecord();
  // A draft holds the cartographer as typed, which can be only spaces.
  const item = trimTextFields(record.item);
  const { applyUpdate } = useRecordEditor();
  const hasSelectableMaker = record.comparisons.some(
    ({ candidateMaker }) =>
      candidateMaker !== null && !isSameMaker(candidateMaker, item.cartographer),
  );

  async function handleSelectMaker(maker: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Set as cartographer?',
      message: describeCartographerChange(item, maker),
      confirmLabel: item.cartographer ? 'Replace' : 'Set',
    });
    if (isConfirmed)
      await applyUpdate(setItemFields({ cartographer: maker })).catch(showErrorToast);
  }

  return (
    <Card>
      <CardHeader icon="git-compare-outline" title="Evidence by Maker" />
      <EvidenceList onSelectMaker={handleSelectMaker} />
      {hasSelectableMaker && (
        <Text variant="secondaryItalic">Tap a name to set it as the cartographer.</Text>
      )}
    </Card>
  );
}

function describeCartographerChange({ cartographer, unsigned }: Item, maker: string): string {
  const change = cartographer
    ? `${maker} will replace ${cartographer} as this sheet’s cartographer.`
    : `${maker} will be recorded as this sheet’s cartographer.`;
  return joinParts([change, unsigned && 'The sheet stays marked as unsigned or uncertain.'], ' ');
}
