import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface DescriptionListProps {
  entries: { title: string; description: string }[];
}

/** Rows of text between dividers. The card or bottom sheet around them sets their spacing. */
export function DescriptionList({ entries }: DescriptionListProps): ReactNode {
  return entries.map(({ title, description }, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </Fragment>
  ));
}
