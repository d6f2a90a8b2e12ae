import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinParts } from '@/domain/text/wording';

import { Text } from './Text';

interface TimelineRowProps {
  title: string;
  description?: string | null;
  /** A further line, in italics. */
  note?: string | null;
  /** The last row draws no line to a next one. */
  isLast: boolean;
  onPress?: () => void;
  /** Decoration at the end of the row, inside its touch target: a chevron or a badge. */
  children?: ReactNode;
}

/** Stack these in a View that has no gap, so that their lines join. */
export function TimelineRow({
  title,
  description,
  note,
  isLast,
  onPress,
  children,
}: TimelineRowProps): ReactNode {
  const content = (
    <>
      <View className="w-4 items-center">
        {!isLast && <View className="absolute -bottom-3 top-3 w-px bg-outline" />}
        <View className="mt-3 h-[11px] w-[11px] rotate-45 border border-heading bg-header" />
      </View>
      <View className="flex-1 py-1.5">
        <Text variant="strong">{title}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
        {!!note && <Text variant="secondaryItalic">{note}</Text>}
      </View>
      {!!children && <View className="justify-center">{children}</View>}
    </>
  );
  if (!onPress) return <View className="flex-row gap-3">{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, description, note], ', ')}
      onPress={() => onPress()}
      className="min-h-11 flex-row gap-3 active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
