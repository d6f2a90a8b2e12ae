import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The frame of a card, for a Pressable or a View that needs its own padding. */
export const CARD_FRAME_CLASSES = 'rounded-card border border-border bg-surface';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={SHADOWS.card} className={`gap-3 p-4 ${CARD_FRAME_CLASSES}`}>
      {children}
    </View>
  );
}

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  subtitle?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ title, icon, subtitle, children }: CardHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {icon && (
        <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-primary">
          <Icon name={icon} color="surface" />
        </View>
      )}
      <View className="flex-1">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}
