import type { ReactNode } from 'react';

import { ExportFileActions } from '@/components/files/ExportFileActions';
import { DescriptionList } from '@/components/spreadsheet/DescriptionList';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text/wording';
import { useFilterCounts } from '@/hooks/useItemSearch';
import { useSpreadsheetExport } from '@/hooks/useSpreadsheetExport';
import { useAppNavigation } from '@/navigation/routes';

const EXPORT_CONTENTS = [
  { title: 'The record', description: 'Title, date, makers, sizes, edition and notes' },
  { title: 'Its condition', description: 'Grade, paper notes and watermark' },
  { title: 'Its cost and worth', description: 'Your own purchase and the valuation' },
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
        message="Each sheet in your vault becomes one row of the spreadsheet."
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
  const navigation = useAppNavigation();
  const { startExport, isExporting, progress, file, errorMessage } = useSpreadsheetExport();
  const exportControls = (
    <>
      {isExporting && <ProgressBar label="Writing the rows" fraction={progress} />}
      <Button
        label={`Export ${formatCount(itemCount, 'item')}`}
        isBusy={isExporting}
        onPress={startExport}
      />
    </>
  );

  return (
    <FormPage
      errorMessage={errorMessage}
      footer={file ? <ExportFileActions file={file} /> : exportControls}
    >
      {file && (
        <EmptyState
          icon="checkmark"
          title="Your spreadsheet is ready"
          message={`${file.name}\n${formatCount(itemCount, 'row')}`}
        />
      )}
      {!file && <ContentsCard />}
      <Notice
        tone="warning"
        title="Only a backup holds everything"
        message="A spreadsheet leaves out photos, defects, treatments, comparisons, citations and earlier owners."
      >
        <LinkButton label="Make a backup" onPress={() => navigation.replace('Backup')} />
      </Notice>
    </FormPage>
  );
}

function ContentsCard(): ReactNode {
  return (
    <Card>
      <CardHeader icon="grid-outline" title="One Row a Sheet" />
      <Text>A CSV file for Excel, Numbers or Google Sheets. Platemark can import it again.</Text>
      <Divider />
      <DescriptionList entries={EXPORT_CONTENTS} />
    </Card>
  );
}
