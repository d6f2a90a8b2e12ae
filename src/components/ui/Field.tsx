import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** At most one message shows: the error, else the reading, else the hint. */
export interface FieldMessageProps {
  error?: string | null;
  /** How the typed text was understood. */
  reading?: string | null;
  hint?: string | null;
}

export function FieldMessage({ error, reading, hint }: FieldMessageProps): ReactNode {
  const message = error ?? reading;
  if (!message) return hint ? <Text variant="secondary">{hint}</Text> : null;

  const color = error ? 'danger' : 'primary';
  return (
    <View className="flex-row gap-1.5">
      <Icon name={error ? 'alert-circle' : 'checkmark-circle'} size={17} color={color} />
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="secondary"
        color={color}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}

interface FieldProps extends FieldMessageProps {
  label?: string;
  isRequired?: boolean;
  children: ReactNode;
}

/** Puts a label above a control and a message below it. */
export function Field({ label, isRequired, children, ...messages }: FieldProps): ReactNode {
  return (
    <View className="gap-1">
      {label !== undefined && (
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="label">{label}</Text>
          {isRequired && <Text variant="secondaryItalic">required</Text>}
        </View>
      )}
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}
