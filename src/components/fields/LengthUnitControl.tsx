import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { LengthUnit } from '@/domain/lengths/length';

const UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'cm', label: 'cm', accessibilityLabel: 'Centimeters' },
  { value: 'in', label: 'in', accessibilityLabel: 'Inches' },
];

interface LengthUnitControlProps {
  value: LengthUnit;
  onChange: (unit: LengthUnit) => void;
}

export function LengthUnitControl(props: LengthUnitControlProps): ReactNode {
  return (
    <View className="w-28">
      <SegmentedControl label="Unit of length" options={UNIT_OPTIONS} {...props} />
    </View>
  );
}
