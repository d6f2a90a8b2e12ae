import type { ReactNode } from 'react';

import { CurrencySelect } from '@/components/fields/CurrencySelect';
import { LengthUnitControl } from '@/components/fields/LengthUnitControl';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { ControlRow } from '@/components/ui/ListRow';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function UnitsCard(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      <CardHeader title="Units" icon="resize-outline" />
      <ControlRow title="Sizes" description="Centimeters or inches">
        <LengthUnitControl
          value={settings.lengthUnit}
          onChange={(lengthUnit) => updateSettings({ lengthUnit })}
        />
      </ControlRow>
      <Divider />
      <ControlRow title="Default currency" description="For new prices and valuations">
        <CurrencySelect
          label="Default currency"
          appearance="chip"
          value={settings.defaultCurrency}
          onChange={(defaultCurrency) => updateSettings({ defaultCurrency })}
        />
      </ControlRow>
    </Card>
  );
}
