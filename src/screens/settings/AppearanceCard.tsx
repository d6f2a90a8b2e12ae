import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function AppearanceCard(): ReactNode {
  const { ambientMotion } = useSettings();
  const updateSettings = useUpdateSettings();
  const isMotionReduced = useReduceMotion();
  return (
    <Card>
      <CardHeader title="Appearance" icon="color-palette-outline" />
      <SwitchRow
        title="Ambient motion"
        description={describeMotion(ambientMotion, isMotionReduced)}
        value={ambientMotion}
        onChange={(isOn) => updateSettings({ ambientMotion: isOn })}
      />
    </Card>
  );
}

function describeMotion(isSettingOn: boolean, isMotionReduced: boolean): string {
  if (!isSettingOn) return 'The parchment stays still';
  return isMotionReduced
    ? 'Paused while Reduce Motion is on in your device’s settings'
    : 'The parchment drifts slowly';
}
