import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { toggleValue } from '@/domain/arrays';
import type { PrivateField, PrivateFieldOption } from '@/domain/reports/privateFields';

interface PrivateFieldSwitchesProps {
  options: PrivateFieldOption[];
  includedFields: PrivateField[];
  onChange: (includedFields: PrivateField[]) => void;
}

export function PrivateFieldSwitches({
  options,
  includedFields,
  onChange,
}: PrivateFieldSwitchesProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <View className="gap-2">
      <Divider />
      <View className="pt-1">
        <Text role="heading" variant="label">
          Private details
        </Text>
        <Text variant="secondary">Left out unless you switch them on for this report.</Text>
      </View>
      {options.map(({ field, label, description }) => (
        <SwitchRow
          key={field}
          title={label}
          description={description}
          value={includedFields.includes(field)}
          onChange={() => onChange(toggleValue(includedFields, field))}
        />
      ))}
    </View>
  );
}
