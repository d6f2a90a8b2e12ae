import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-3';

interface RowTextProps {
  title: string;
  description?: string | null;
}

function RowText({ title, description }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="strong">{title}</Text>
      {!!description && <Text variant="secondary">{description}</Text>}
    </View>
  );
}

/** A row whose control is `children`. */
export function ControlRow({
  children,
  ...text
}: RowTextProps & { children: ReactNode }): ReactNode {
  return (
    <View className={ROW_CLASSES}>
      <RowText {...text} />
      {children}
    </View>
  );
}

export function NavigationRow({
  onPress,
  ...text
}: RowTextProps & { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={text.title}
      accessibilityHint={text.description ?? undefined}
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
    >
      <RowText {...text} />
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...text }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={text.title}
      aria-checked={value}
      accessibilityHint={text.description ?? undefined}
      onPress={() => onChange(!value)}
      className={`active:opacity-70 ${ROW_CLASSES}`}
    >
      <RowText {...text} />
      <View
        className={`h-[31px] w-[51px] justify-center rounded-full border ${value ? 'items-end border-primary bg-primary px-px' : 'items-start border-outline bg-input px-1'}`}
      >
        <View
          className={`rounded-full ${value ? 'h-[27px] w-[27px] bg-surface' : 'h-[21px] w-[21px] bg-outline'}`}
        />
      </View>
    </Pressable>
  );
}
