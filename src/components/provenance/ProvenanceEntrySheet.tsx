import type { ReactNode } from 'react';

import { AutocompleteField } from '@/components/fields/AutocompleteField';
import { EntryDateField } from '@/components/fields/EntryDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { SwitchRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { buildProvenanceValues, parseProvenanceValues } from '@/domain/provenance/provenanceForm';
import { putProvenanceEntry, removeProvenanceEntry } from '@/domain/provenance/provenanceUpdates';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useForm } from '@/hooks/useForm';
import { useRecord, useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';
import { useServiceContext, useToday } from '@/hooks/useServiceContext';
import { useSettings } from '@/hooks/useSettings';

import { MoneyField } from './MoneyField';

interface ProvenanceEntrySheetProps {
  /** Without `entry`, the sheet adds one. */
  entry?: ProvenanceEntry;
  onClose: () => void;
}

export function ProvenanceEntrySheet({ entry, onClose }: ProvenanceEntrySheetProps): ReactNode {
  const { generateId } = useServiceContext();
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel();
  const today = useToday();
  const { defaultCurrency } = useSettings();
  const { provenanceEntries } = useRecord();
  // The first source that a collector records is usually where they bought the sheet.
  const initialEntry = entry ?? { isAcquisition: provenanceEntries.length === 0 };
  const form = useForm(buildProvenanceValues(initialEntry, defaultCurrency), (values) =>
    parseProvenanceValues(values, today),
  );
  const { values, errors, setFields } = form;
  const otherAcquisition = provenanceEntries.find(
    (other) => other.isAcquisition && other.id !== entry?.id,
  );
  const deletion = entry && {
    message: `“${entry.source}” will be removed from this sheet’s provenance.`,
    onDelete: () => applyUpdate(removeProvenanceEntry(entry.id)),
  };

  return (
    <FormSheet
      title={entry ? 'Edit Source' : 'New Source'}
      subject="source"
      form={form}
      saveLabel={saveLabel}
      onSave={(fields) =>
        applyUpdate(putProvenanceEntry({ ...fields, id: entry?.id ?? generateId() }))
      }
      onClose={onClose}
      deletion={deletion}
    >
      <AutocompleteField
        field="provenanceSource"
        label="Source"
        placeholder="Dealer, auction or former owner"
        isRequired
        autoFocus={!entry}
        value={values.source}
        onChangeText={(source) => setFields({ source })}
        error={errors.source}
      />
      <MoneyField
        label="Price paid"
        value={values.price}
        onChange={(price) => setFields({ price })}
        error={errors.price}
      />
      <SwitchRow
        title="Your purchase"
        description={
          otherAcquisition
            ? `In place of “${otherAcquisition.source}”`
            : 'Its price counts as what you paid'
        }
        value={values.isAcquisition}
        onChange={(isAcquisition) => setFields({ isAcquisition })}
      />
      <EntryDateField
        label="Date"
        value={values.date}
        onChangeText={(date) => setFields({ date })}
        error={errors.date}
      />
      <TextField
        label="Notes"
        size="growing"
        placeholder="Lot number, bookplate, stamp"
        value={values.notes}
        onChangeText={(notes) => setFields({ notes })}
      />
    </FormSheet>
  );
}
