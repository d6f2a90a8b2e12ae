import type { ReactNode } from 'react';

import { DescriptionList } from '@/components/spreadsheet/DescriptionList';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSpreadsheetPicker } from '@/hooks/useSpreadsheetImport';
import type { Spreadsheet } from '@/services/spreadsheet/importService';

import { ExampleTable } from './ExampleTable';

const IMPORT_GUARANTEES = [
  {
    title: 'You check it first',
    description: 'See where each column goes before anything is added.',
  },
  {
    title: 'Nothing is lost',
    description: 'Whatever fits no field is kept in the item’s remarks.',
  },
  { title: 'Nothing is added twice', description: 'Rows that you imported before are skipped.' },
];

export function FileChoicePage({
  onRead,
}: {
  onRead: (spreadsheet: Spreadsheet) => void;
}): ReactNode {
  const { chooseFile, progress, errorMessage } = useSpreadsheetPicker(onRead);
  const footer = (
    <>
      {progress !== null && <ProgressBar label="Reading the file" fraction={progress} />}
      <Button
        icon="folder-open-outline"
        label={errorMessage ? 'Choose another file' : 'Choose a file'}
        isBusy={progress !== null}
        onPress={chooseFile}
      />
    </>
  );

  return (
    // A refusal is too long for the footer at large text sizes. The key scrolls back up to it.
    <FormPage key={errorMessage} footer={footer}>
      <ErrorNotice message={errorMessage} />
      <Card>
        <CardHeader icon="grid-outline" title="Bring Your List" />
        <Text>
          An Excel (.xlsx), CSV or TSV file, with one row for each sheet. Only a title is needed.
        </Text>
        <ExampleTable />
      </Card>
      <Card>
        <DescriptionList entries={IMPORT_GUARANTEES} />
      </Card>
    </FormPage>
  );
}
