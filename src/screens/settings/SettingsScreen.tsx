import type { ReactNode } from 'react';

import { Screen, ScrollPage } from '@/components/ui/Screen';

import { RecordsCard } from './RecordsCard';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollPage>
        <RecordsCard />
      </ScrollPage>
    </Screen>
  );
}
