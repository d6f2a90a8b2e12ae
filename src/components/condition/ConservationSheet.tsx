import type { ReactNode } from 'react';

import { AutocompleteField } from '@/components/fields/AutocompleteField';
import { EntryDateField } from '@/components/fields/EntryDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import {
  parseConservationEntry,
  putConservationEntry,
  removeConservationEntry,
} from '@/domain/condition/conservation';
import type { ConservationEntry } from '@/domain/records/types';
import { useForm } from '@/hooks/useForm';
import { useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';
import { useServiceContext, useToday } from '@/hooks/useServiceContext';

interface ConservationSheetProps {
  /** Without `entry`, the sheet adds one. */
  entry?: ConservationEntry;
  onClose: () => void;
}

export function ConservationSheet({ entry, onClose }: ConservationSheetProps): ReactNode {
  const { generateId } = useServiceContext();
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel();
  const today = useToday();
  const form = useForm(
    { work: entry?.work ?? '', date: entry?.date ?? '', conservator: entry?.conservator ?? '' },
    (values) => parseConservationEntry(values, today),
  );

  const deletion = entry && {
    message: `“${entry.work}” will be removed from the conservation history.`,
    onDelete: () => applyUpdate(removeConservationEntry(entry.id)),
  };

  return (
    <FormSheet
      title={entry ? 'Edit Treatment' : 'New Treatment'}
      subject="treatment"
      form={form}
      saveLabel={saveLabel}
      deletion={deletion}
      onSave={(fields) =>
        applyUpdate(putConservationEntry({ id: entry?.id ?? generateId(), ...fields }))
      }
      onClose={onClose}
    >
      <AutocompleteField
        field="conservationWork"
        label="Work done"
        kind="prose"
        isRequired
        autoFocus={!entry}
        placeholder="Washed, flattened, tear repaired"
        value={form.values.work}
        error={form.errors.work}
        onChangeText={(work) => form.setFields({ work })}
      />
      <EntryDateField
        label="Date"
        value={form.values.date}
        error={form.errors.date}
        onChangeText={(date) => form.setFields({ date })}
      />
      <AutocompleteField
        field="conservator"
        label="Conservator"
        placeholder="A person or a studio"
        value={form.values.conservator}
        onChangeText={(conservator) => form.setFields({ conservator })}
      />
    </FormSheet>
  );
}
