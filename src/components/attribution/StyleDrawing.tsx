import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, type PathProps } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { HistoricalStyle } from '@/domain/attribution/historicalStyles';

import { LAYERS, STYLE_PATHS, type Layer, type Symmetry } from './stylePaths';

const LAYER_PROPS: Record<Layer, PathProps> = {
  tint: { fill: COLORS.header },
  paper: { fill: COLORS.surface },
  color: { fill: COLORS.primary, fillOpacity: 0.6, stroke: 'none' },
  ink: { fill: COLORS.heading, stroke: 'none' },
  line: { fill: 'none', strokeWidth: 0.7 },
};

const TRANSFORMS: Record<Symmetry, string[]> = {
  none: ['scale(1 1)'],
  twofold: ['scale(1 1)', 'scale(-1 1)'],
  fourfold: ['scale(1 1)', 'scale(-1 1)', 'scale(1 -1)', 'scale(-1 -1)'],
};

export function StyleDrawing({ styleId }: { styleId: HistoricalStyle['id'] }): ReactNode {
  const paths = STYLE_PATHS[styleId];
  return (
    <View aria-hidden className="rounded-photo border border-border bg-input">
      <Svg width={100} height={78} viewBox="-50 -39 100 78">
        <G stroke={COLORS.heading} strokeWidth={0.9} strokeLinecap="round" strokeLinejoin="round">
          {LAYERS.filter((layer) => paths[layer]).flatMap((layer) =>
            TRANSFORMS[paths.symmetry].map((transform) => (
              <Path
                key={`${layer} ${transform}`}
                d={paths[layer]}
                transform={transform}
                {...LAYER_PROPS[layer]}
              />
            )),
          )}
        </G>
      </Svg>
    </View>
  );
}
