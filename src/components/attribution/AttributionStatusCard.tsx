import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/ListRow';
import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { CONFIDENCE_LEVELS } from '@/domain/attribution/attributionTerms';
import { setItemFields } from '@/domain/records/recordUpdates';
import type { Item } from '@/domain/records/types';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';
import { showErrorToast } from '@/stores/toastStore';

const CONFIDENCE_OPTIONS = buildOptions(CONFIDENCE_LEVELS, (level) => level);

export function AttributionStatusCard(): ReactNode {
  const { item } = useRecord();
  const { applyUpdate } = useRecordEditor();
  // On a narrow screen, the four levels need the card's padding to stay in one row.
  const isNarrow = useIsNarrowScreen();

  function changeFields(fields: Partial<Item>): void {
    applyUpdate(setItemFields(fields)).catch(showErrorToast);
  }

  return (
    <Card>
      <SwitchRow
        title="Unsigned or uncertain"
        description="A missing cartographer won’t be flagged"
        value={item.unsigned}
        onChange={(unsigned) => changeFields({ unsigned })}
      />
      <Field label="Confidence">
        <View className={isNarrow ? '-mx-2.5' : 'mx-0'}>
          <SegmentedControl
            label="Confidence"
            options={CONFIDENCE_OPTIONS}
            value={item.attributionConfidence}
            onChange={(attributionConfidence) => changeFields({ attributionConfidence })}
          />
        </View>
      </Field>
    </Card>
  );
}
