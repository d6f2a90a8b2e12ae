import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/ListRow';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { AppearanceCard } from './AppearanceCard';
import { RecordsCard } from './RecordsCard';
import { RemindersCard } from './RemindersCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollPage>
        <RemindersCard />
        <AppearanceCard />
        <RecordsCard />
        <UnitsCard />
        <Card>
          <NavigationRow
            title="About Platemark"
            description="Privacy, grading and licenses"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
