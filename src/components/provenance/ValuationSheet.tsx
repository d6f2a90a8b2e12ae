import type { ReactNode } from 'react';

import { EntryDateField } from '@/components/fields/EntryDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { formatMoney } from '@/domain/money/money';
import { buildValuationValues, parseValuationValues } from '@/domain/provenance/valuationForm';
import { setItemFields } from '@/domain/records/recordUpdates';
import type { Valuation } from '@/domain/records/types';
import { useForm } from '@/hooks/useForm';
import { useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';
import { useToday } from '@/hooks/useServiceContext';
import { useSettings } from '@/hooks/useSettings';

import { MoneyField } from './MoneyField';

interface ValuationSheetProps {
  valuation: Valuation | null;
  onClose: () => void;
}

export function ValuationSheet({ valuation, onClose }: ValuationSheetProps): ReactNode {
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  const form = useForm(buildValuationValues(valuation, defaultCurrency, today), (values) =>
    parseValuationValues(values, today),
  );
  const deletion = valuation
    ? {
        message: `The value of ${formatMoney(valuation)} will be removed from this sheet.`,
        onDelete: () => applyUpdate(setItemFields({ valuation: null })),
      }
    : undefined;

  return (
    <FormSheet
      title="Valuation"
      subject="valuation"
      form={form}
      saveLabel={saveLabel}
      onSave={(value) => applyUpdate(setItemFields({ valuation: value }))}
      onClose={onClose}
      deletion={deletion}
    >
      <MoneyField
        label="Value"
        isRequired
        autoFocus={!valuation}
        value={form.values.amount}
        onChange={(amount) => form.setFields({ amount })}
        error={form.errors.amount}
      />
      <EntryDateField
        label="Valued on"
        value={form.values.date}
        onChangeText={(date) => form.setFields({ date })}
        error={form.errors.date}
      />
    </FormSheet>
  );
}
