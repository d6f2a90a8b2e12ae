import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import parchmentTexture from '@assets/images/parchment.jpg';

export function ParchmentBackground(): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Image source={parchmentTexture} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}
