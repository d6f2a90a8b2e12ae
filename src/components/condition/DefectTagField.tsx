import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { DEFECT_KEYS, DEFECT_LABELS, type DefectKey } from '@/domain/condition/defects';
import { DEFECT_EXPLANATIONS } from '@/domain/condition/explanations';

interface DefectTagFieldProps {
  /** Shown as chips. The other defects are in a list. */
  checkedKeys: DefectKey[];
  value: DefectKey | null;
  onChange: (value: DefectKey | null) => void;
}

export function DefectTagField({ checkedKeys, value, onChange }: DefectTagFieldProps): ReactNode {
  const chipKeys = DEFECT_KEYS.filter((key) => key === value || checkedKeys.includes(key));
  const otherOptions = DEFECT_KEYS.filter((key) => !chipKeys.includes(key)).map((key) => ({
    value: key,
    label: DEFECT_LABELS[key],
    description: DEFECT_EXPLANATIONS[key],
  }));

  return (
    <Field label="Defect">
      <ChipGroup>
        {chipKeys.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={DEFECT_LABELS[key]}
            isSelected={key === value}
            onPress={() => onChange(key === value ? null : key)}
          />
        ))}
        {otherOptions.length > 0 && (
          <Select
            appearance="chip"
            label="Defect"
            placeholder={chipKeys.length > 0 ? 'Other' : 'Choose'}
            options={otherOptions}
            value={null}
            onChange={onChange}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
