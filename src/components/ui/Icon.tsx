import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { COLORS, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
