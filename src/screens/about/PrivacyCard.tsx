import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const STATEMENTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'cloud-offline-outline',
    title: 'Kept on this device',
    detail: 'No account, no advertising, no tracking. The app never uses the internet.',
  },
  {
    icon: 'share-outline',
    title: 'Shared only by you',
    detail: 'A report, spreadsheet or backup goes only where you send it.',
  },
  {
    icon: 'location-outline',
    title: 'Photos without their location',
    detail: 'Platemark keeps a copy of each photo you add, without the place where it was taken.',
  },
  {
    icon: 'archive-outline',
    title: 'Your device’s own backup',
    detail:
      'On iPhone and iPad, your iCloud or computer backup includes your records. On Android, Google’s backup does not, so make your own in Settings.',
  },
];

export function PrivacyCard(): ReactNode {
  return (
    <Card>
      <CardHeader title="Privacy" icon="lock-closed-outline" />
      <Text>Platemark collects no data and shares none.</Text>
      <Divider />
      {STATEMENTS.map(({ icon, title, detail }) => (
        <View key={title} className="flex-row gap-3">
          <View className="w-9 items-center">
            <Icon name={icon} size={22} color="primary" />
          </View>
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="secondary">{detail}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
