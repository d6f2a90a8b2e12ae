import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { COMPASS_ROSE_PATHS } from './compassRosePaths';

function RoseShapes(): ReactNode {
  return (
    <>
      <Circle r={33} fill="none" stroke={COLORS.outline} strokeWidth={4} />
      <Circle
        r={33}
        fill="none"
        stroke={COLORS.input}
        strokeWidth={2.6}
        strokeDasharray="3.24 3.24"
      />
      <G stroke={COLORS.heading} strokeWidth={0.6} strokeLinejoin="round">
        <Path d={COMPASS_ROSE_PATHS.ordinalLight} fill={COLORS.surface} />
        <Path d={COMPASS_ROSE_PATHS.ordinalDark} fill={COLORS.primary} />
        <Path d={COMPASS_ROSE_PATHS.cardinalLight} fill={COLORS.surface} />
        <Path d={COMPASS_ROSE_PATHS.cardinalDark} fill={COLORS.heading} />
        <Path d={COMPASS_ROSE_PATHS.north} fill={COLORS.danger} />
      </G>
    </>
  );
}

export function CompassRose({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <RoseShapes />
      </Svg>
    </View>
  );
}

/** A framed chart with only a compass rose, which fills its parent where there is no photo. */
export const BlankChart = memo(function BlankChart(): ReactNode {
  return (
    <View aria-hidden className="flex-1 rounded-photo border border-outline bg-background p-px">
      <View className="flex-1 overflow-hidden rounded-badge border border-outline">
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="-72 -72 144 144">
          <Path d={COMPASS_ROSE_PATHS.rhumbLines} stroke={COLORS.header} strokeWidth={0.6} />
          <RoseShapes />
        </Svg>
      </View>
    </View>
  );
});
