import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import {
  getMissingFields,
  REQUIRED_FIELD_LABELS,
  type RequiredField,
} from '@/domain/records/completeness';
import { useRecord } from '@/hooks/useRecordEditor';
import { useAppNavigation } from '@/navigation/routes';

/** Lists what makes the item incomplete. Each chip opens the control that fills the field. */
export function MissingFields(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  const itemId = record.item.id;
  const missingFields = getMissingFields(record);
  if (missingFields.length === 0) return null;

  function openField(field: RequiredField): void {
    switch (field) {
      case 'date':
      case 'century':
        return navigation.navigate('ItemEditor', {
          itemId,
          section: 'identification',
          focusedField: field,
        });
      case 'cartographer':
      case 'publisher':
        return navigation.navigate('ItemEditor', {
          itemId,
          section: 'makers',
          focusedField: field,
        });
      case 'grade':
        return navigation.navigate('ConditionGrader', { itemId });
      case 'provenance':
        return navigation.navigate('Provenance', { itemId, startsWithNewEntry: true });
    }
  }

  return (
    <View className="rounded-input border border-warning-border bg-warning-subtle px-3.5 py-2">
      <ChipGroup>
        <View className="mr-2 flex-row items-center gap-2">
          <View className="h-2 w-2 rounded-full bg-incomplete" />
          <Text role="heading" variant="strong" color="warning">
            Missing
          </Text>
        </View>
        {missingFields.map((field) => (
          <Chip
            key={field}
            icon="add"
            label={REQUIRED_FIELD_LABELS[field]}
            accessibilityLabel={`Add missing ${REQUIRED_FIELD_LABELS[field].toLowerCase()}`}
            onPress={() => openField(field)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
