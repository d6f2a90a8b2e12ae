import type { ReactNode } from 'react';

import { ExportFileActions } from '@/components/files/ExportFileActions';
import { FinishedFileCard } from '@/components/files/FinishedFileCard';
import { ProgressPage } from '@/components/files/ProgressPage';
import { DescriptionList, type DescriptionEntry } from '@/components/settings/DescriptionList';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/domain/errors';
import { formatCount } from '@/domain/text/wording';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useFilterCounts } from '@/hooks/useItemSearch';
import { useAppNavigation } from '@/navigation/routes';
import { exportSpreadsheet } from '@/services/spreadsheet/exportService';

const EXPORT_CONTENTS: DescriptionEntry[] = [
  {
    icon: 'map-outline',
    title: 'The record',
    description: 'Title, date, makers, sizes, edition and notes',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Its condition',
    description: 'Grade, paper notes and watermark',
  },
  {
    icon: 'pricetag-outline',
    title: 'Its cost and worth',
    description: 'Your own purchase and the valuation',
  },
];

export function SpreadsheetExportScreen(): ReactNode {
  const countsQuery = useFilterCounts();
  const itemCount = countsQuery.data?.all;
  return (
    <Screen title="Export a Spreadsheet">
      {itemCount === undefined && <QueryFallback query={countsQuery} />}
      {itemCount === 0 && <NothingToExport />}
      {!!itemCount && <ExportPage itemCount={itemCount} />}
    </Screen>
  );
}

function NothingToExport(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollPage>
      <EmptyState
        icon="grid-outline"
        title="Nothing to export yet"
        message="Each item in your vault becomes one row of the spreadsheet."
      >
        <Button
          icon="add"
          label="Add a sheet"
          onPress={() => navigation.replace('ItemEditor', {})}
        />
      </EmptyState>
    </ScrollPage>
  );
}

function ExportPage({ itemCount }: { itemCount: number }): ReactNode {
  const { state, startTask, cancelTask } = useCancellableTask(exportSpreadsheet);

  if (state.status === 'succeeded') {
    return (
      <FormPage footer={<ExportFileActions file={state.result} />}>
        <FinishedFileCard title="Your spreadsheet is ready" file={state.result} />
        <BackupNotice />
      </FormPage>
    );
  }
  if (state.status === 'running') {
    return (
      <ProgressPage
        icon="grid-outline"
        title="Making your spreadsheet"
        fraction={state.fraction}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <FormPage
      errorMessage={state.status === 'failed' ? getErrorMessage(state.error) : null}
      footer={<Button label={`Export ${formatCount(itemCount, 'item')}`} onPress={startTask} />}
    >
      <ContentsCard />
      <BackupNotice />
    </FormPage>
  );
}

function BackupNotice(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      title="Only a backup holds everything"
      message="A spreadsheet leaves out photos, defects, treatments, comparisons, citations and earlier owners."
    >
      <LinkButton label="Make a backup" onPress={() => navigation.replace('Backup')} />
    </Notice>
  );
}

function ContentsCard(): ReactNode {
  return (
    <Card>
      <CardHeader icon="grid-outline" title="One Row per Item" />
      <Text>A CSV file for Excel, Numbers or Google Sheets. Platemark can import it again.</Text>
      <Divider />
      <DescriptionList entries={EXPORT_CONTENTS} />
    </Card>
  );
}
