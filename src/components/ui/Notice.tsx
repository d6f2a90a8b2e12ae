import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  primary: {
    className: 'border-primary-subtle bg-primary-subtle',
    icon: 'information-circle-outline',
  },
  warning: { className: 'border-warning-border bg-warning-subtle', icon: 'alert-circle-outline' },
  danger: { className: 'border-danger-border bg-danger-subtle', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string | null;
  icon?: IconName;
  /** LinkButtons, shown in a row below the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon, children }: NoticeProps): ReactNode {
  return (
    <View
      className={`flex-row gap-2.5 rounded-input border px-3.5 pt-3 ${children ? 'pb-0.5' : 'pb-3'} ${TONES[tone].className}`}
    >
      <Icon name={icon ?? TONES[tone].icon} size={22} color={tone} />
      <View className="flex-1">
        <Text role={tone === 'danger' ? 'alert' : undefined} variant="strong" color={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" color="text">
            {message}
          </Text>
        )}
        {!!children && <View className="flex-row flex-wrap gap-x-6">{children}</View>}
      </View>
    </View>
  );
}

/** Shows and announces the message of a failed action. Renders nothing for null. */
export function ErrorNotice({ message }: { message: string | null }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Notice tone="danger" title={message} /> : null;
}
