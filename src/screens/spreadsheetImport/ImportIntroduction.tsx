import type { ReactNode } from 'react';

import { DescriptionList, type DescriptionEntry } from '@/components/settings/DescriptionList';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { ExampleTable } from './ExampleTable';

const IMPORT_GUARANTEES: DescriptionEntry[] = [
  { icon: 'eye-outline', title: 'You check it first', description: 'See where each column goes' },
  {
    icon: 'shield-checkmark-outline',
    title: 'Nothing is lost',
    description: 'What fits no field is kept in remarks',
  },
  {
    icon: 'copy-outline',
    title: 'Nothing is added twice',
    description: 'Rows you imported before are skipped',
  },
];

export function ImportIntroduction(): ReactNode {
  return (
    <>
      <Card>
        <CardHeader icon="grid-outline" title="Bring Your List" />
        <Text>
          An Excel (.xlsx), CSV or TSV file, with one row for each map or print. Only a title is
          needed.
        </Text>
        <ExampleTable />
      </Card>
      <Card>
        <DescriptionList entries={IMPORT_GUARANTEES} />
      </Card>
    </>
  );
}
