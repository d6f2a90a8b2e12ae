import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { parseEntryDate } from '@/domain/dates/entryDate';
import { useToday } from '@/hooks/useServiceContext';

/** The date of a treatment, a provenance entry or a valuation, which may be partial or words. */
export function EntryDateField(props: TextFieldProps): ReactNode {
  const result = parseEntryDate(props.value ?? '', useToday());
  const description = result.ok ? result.value.reading : null;
  const reading =
    description && description !== props.value?.trim() ? `Read as ${description}` : null;
  return (
    <TextField
      kind="notation"
      placeholder="12 March 2019, 1987 or before 1890"
      reading={reading}
      {...props}
    />
  );
}
