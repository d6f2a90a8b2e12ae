import type { ReactNode } from 'react';

import { Columns } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { LocatorValues } from '@/domain/citations/citationForm';
import type { Citation } from '@/domain/records/types';

interface LocatorFieldsProps {
  values: LocatorValues;
  onChange: (fields: Partial<LocatorValues>) => void;
  hint: string;
  /** The citation whose values apply while a field is empty. */
  fallback?: Citation;
}

/** The page and catalogue number of a citation or of a link. */
export function LocatorFields({ values, onChange, hint, fallback }: LocatorFieldsProps): ReactNode {
  return (
    <Field hint={hint}>
      <Columns>
        <TextField
          label="Page or plate"
          kind="notation"
          placeholder={fallback?.pagePlate ?? undefined}
          value={values.pagePlate}
          onChangeText={(pagePlate) => onChange({ pagePlate })}
        />
        <TextField
          label="Catalogue no."
          kind="notation"
          placeholder={fallback?.catalogueNo ?? undefined}
          value={values.catalogueNo}
          onChangeText={(catalogueNo) => onChange({ catalogueNo })}
        />
      </Columns>
    </Field>
  );
}
