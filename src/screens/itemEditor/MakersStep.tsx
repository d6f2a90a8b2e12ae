import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { RequiredField } from '@/domain/records/completeness';
import { MAKER_FIELDS, type MakerField } from '@/domain/records/itemLabels';

import { DraftAutocompleteField } from './ItemFields';

/** The words that name each maker in the imprint of a sheet. */
const IMPRINT_TERMS: Record<MakerField, string> = {
  cartographer: 'auctore, descripsit, delineavit (del.)',
  engraver: 'sculpsit (sc.), incidit, caelavit, fecit',
  publisher: 'excudit (exc.), apud, chez, appresso, sumptibus, formis',
  printingHouse: 'ex officina, typis, impressit',
};

export function MakersStep({ focusedField }: { focusedField?: RequiredField }): ReactNode {
  return (
    <>
      <Card>
        {MAKER_FIELDS.map((field) => (
          <DraftAutocompleteField
            key={field}
            field={field}
            autoFocus={field === focusedField}
            hint={`On the sheet: ${IMPRINT_TERMS[field]}`}
          />
        ))}
      </Card>
      <Text variant="secondaryItalic" className="px-4 text-center">
        No name on the sheet? Mark it as unsigned in the next step.
      </Text>
      <Text variant="secondaryItalic" className="px-4 text-center">
        D.D. or D.D.D. marks a dedication. The person it honors is not a maker.
      </Text>
    </>
  );
}
