import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export interface DescriptionEntry {
  /** Centered below the icon tile of a CardHeader. */
  icon?: IconName;
  title: string;
  description: string;
}

/** Rows of text between dividers. The card or bottom sheet around them sets their spacing. */
export function DescriptionList({ entries }: { entries: DescriptionEntry[] }): ReactNode {
  return entries.map(({ icon, title, description }, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <View accessible className="flex-row items-center gap-3">
        {icon && (
          <View className="w-9 items-center">
            <Icon name={icon} size={24} color="heading" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
    </Fragment>
  ));
}
