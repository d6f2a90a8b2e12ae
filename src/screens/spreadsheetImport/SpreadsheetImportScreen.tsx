import { useState, type ReactNode } from 'react';

import { ProgressPage } from '@/components/files/ProgressPage';
import { RejectedFilePage } from '@/components/files/RejectedFilePage';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Screen } from '@/components/ui/Screen';
import { proposeSetup, selectCatalogTable } from '@/domain/spreadsheet/importSetup';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import type { CompletedImport } from '@/hooks/useSpreadsheetImport';
import { pickSpreadsheet, type Spreadsheet } from '@/services/spreadsheet/importService';

import { ImportIntroduction } from './ImportIntroduction';
import { PreviewPage } from './PreviewPage';
import { ResultPage } from './ResultPage';

export function SpreadsheetImportScreen(): ReactNode {
  return (
    <Screen title="Import a Spreadsheet" backButton="close">
      <ImportPage />
    </Screen>
  );
}

function ImportPage(): ReactNode {
  const { state, startTask, cancelTask } = useCancellableTask(pickSpreadsheet);
  switch (state.status) {
    case 'idle':
      return (
        <FormPage footer={<Button label="Choose a file" onPress={startTask} />}>
          <ImportIntroduction />
        </FormPage>
      );
    case 'running':
      return (
        <ProgressPage
          icon="grid-outline"
          title="Reading the file"
          fraction={state.fraction}
          onCancel={cancelTask}
        />
      );
    case 'failed':
      return (
        <RejectedFilePage
          title="Nothing was imported"
          error={state.error}
          onPickAnotherFile={startTask}
        />
      );
    case 'succeeded':
      return <ImportSteps spreadsheet={state.result} onPickAnotherFile={startTask} />;
  }
}

interface ImportStepsProps {
  spreadsheet: Spreadsheet;
  onPickAnotherFile: () => void;
}

/** Holds the setup, so that Undo returns to the preview as the user left it. */
function ImportSteps({ spreadsheet, onPickAnotherFile }: ImportStepsProps): ReactNode {
  const [proposedSetup] = useState(() => proposeSetup(selectCatalogTable(spreadsheet.tables)));
  const [setup, setSetup] = useState(proposedSetup);
  const [result, setResult] = useState<CompletedImport | 'undone' | null>(null);

  if (result && result !== 'undone') {
    return <ResultPage result={result} onUndone={() => setResult('undone')} />;
  }
  return (
    <PreviewPage
      spreadsheet={spreadsheet}
      setup={setup}
      hasChanges={setup !== proposedSetup}
      wasUndone={result === 'undone'}
      onChangeSetup={setSetup}
      onPickAnotherFile={onPickAnotherFile}
      onImported={setResult}
    />
  );
}
