import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** The icon is centered below the tile of a CardHeader. */
export function ExplanationRow({ icon, title, description }: ExplanationRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="w-9 items-center">
        <Icon name={icon} size={24} color="heading" />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </View>
  );
}
