import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CENTURIES, formatCentury } from '@/domain/dates/century';
import { getInputCentury } from '@/domain/editor/dateInput';
import { setManualCentury } from '@/domain/editor/draftUpdates';
import { formatEra } from '@/domain/records/itemLabels';
import { useToday } from '@/hooks/useServiceContext';

import { useDraftValue, useUpdateDraft } from './useEditorStore';

const CENTURY_OPTIONS = buildOptions(CENTURIES, formatCentury);

export function CenturyField(): ReactNode {
  const updateDraft = useUpdateDraft();
  const century = useDraftValue((draft) => draft.record.item.century);
  const isManual = useDraftValue((draft) => draft.isCenturyManual);
  const dateInput = useDraftValue((draft) => draft.dateInput);
  const dateCentury = getInputCentury(dateInput, useToday());

  function getHint(): string | null {
    if (dateCentury !== null && dateCentury !== century)
      return `The date falls in the ${formatEra(dateCentury)}.`;
    return isManual && century !== null ? 'Tap the era again to clear it.' : null;
  }

  return (
    <Field label="Era" hint={getHint()}>
      <SegmentedControl
        label="Era"
        options={CENTURY_OPTIONS}
        value={century}
        onChange={(value) => updateDraft(setManualCentury(value === century ? null : value))}
      />
    </Field>
  );
}
