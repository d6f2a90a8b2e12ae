import type { ReactNode } from 'react';

import { DescriptionList, type DescriptionEntry } from '@/components/settings/DescriptionList';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const STATEMENTS: DescriptionEntry[] = [
  {
    icon: 'cloud-offline-outline',
    title: 'Kept on this device',
    description: 'No account, no advertising, no tracking. The app never uses the internet.',
  },
  {
    icon: 'share-outline',
    title: 'Shared only by you',
    description: 'A report, spreadsheet or backup goes only where you send it.',
  },
  {
    icon: 'location-outline',
    title: 'Photos without their location',
    description:
      'Platemark keeps a copy of each photo you add, without the place where it was taken.',
  },
  {
    icon: 'archive-outline',
    title: 'Your device’s own backup',
    description:
      'On iPhone and iPad, your iCloud or computer backup includes your records. On Android, Google’s backup does not, so make your own in Settings.',
  },
];

export function PrivacyCard(): ReactNode {
  return (
    <Card>
      <CardHeader title="Privacy" icon="lock-closed-outline" />
      <Text>Platemark collects no data and shares none.</Text>
      <Divider />
      <DescriptionList entries={STATEMENTS} />
    </Card>
  );
}
