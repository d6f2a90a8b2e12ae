import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsAppActive } from '@/hooks/useAppState';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useSettings } from '@/hooks/useSettings';
import parchmentTexture from '@assets/images/parchment.jpg';

/** The texture drifts along a circle of this radius, in points. */
const DRIFT_RADIUS = 18;
const DRIFT_PERIOD_MS = 40_000;
/** The texture extends past each edge by more than DRIFT_RADIUS, so that no edge becomes visible. */
const TEXTURE_FRAME = { position: 'absolute', inset: -(DRIFT_RADIUS + 2) } as const;

/** The drift runs on the UI thread, and causes no React render. */
export const ParchmentBackground = memo(function ParchmentBackground(): ReactNode {
  const isDrifting = useIsDrifting();
  const angle = useSharedValue(0);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: DRIFT_RADIUS * Math.cos(angle.get()) },
      { translateY: DRIFT_RADIUS * Math.sin(angle.get()) },
    ],
  }));

  useEffect(() => {
    if (!isDrifting) return;
    angle.set(createDriftAnimation(angle.get()));
    return () => cancelAnimation(angle);
  }, [angle, isDrifting]);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View testID="parchment" style={[TEXTURE_FRAME, driftStyle]}>
        <Image
          source={parchmentTexture}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
});

function useIsDrifting(): boolean {
  const { ambientMotion } = useSettings();
  const isMotionReduced = useReduceMotion();
  const isAppActive = useIsAppActive();
  const isScreenFocused = useIsFocused();
  return ambientMotion && !isMotionReduced && isAppActive && isScreenFocused;
}

/** Repeats one full turn from `startAngle`, so that a paused drift resumes without a jump. */
function createDriftAnimation(startAngle: number): number {
  // Reanimated reads the system setting only at startup; `useIsDrifting` follows its changes.
  const reduceMotion = ReduceMotion.Never;
  const fullTurn = withTiming(startAngle + 2 * Math.PI, {
    duration: DRIFT_PERIOD_MS,
    easing: Easing.linear,
    reduceMotion,
  });
  return withRepeat(fullTurn, -1, false, undefined, reduceMotion);
}
