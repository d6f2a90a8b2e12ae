import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DefectLocation } from '@/domain/records/types';

const TARGET_SIZE = 44;

/** Centers a touch target on `location`, inside a parent that has the size of the sheet photo. */
export function getMarkerStyle({ x, y }: DefectLocation): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    marginLeft: -TARGET_SIZE / 2,
    marginTop: -TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export function MarkerPin({ number }: { number: number }): ReactNode {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-surface bg-danger">
      <Text variant="secondaryStrong" color="surface" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
}

/** The marker that is being moved. It is hollow, so that the defect stays visible. */
export function MarkerRing(): ReactNode {
  return (
    <View className="h-10 w-10 rounded-full border-2 border-surface">
      <View className="flex-1 items-center justify-center rounded-full border-[3px] border-danger">
        <View className="h-1.5 w-1.5 rounded-full border border-surface bg-danger" />
      </View>
    </View>
  );
}
