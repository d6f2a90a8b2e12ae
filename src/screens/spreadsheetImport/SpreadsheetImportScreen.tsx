import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { proposeSetup, selectCatalogTable } from '@/domain/spreadsheet/importSetup';
import type { CompletedImport } from '@/hooks/useSpreadsheetImport';
import type { Spreadsheet } from '@/services/spreadsheet/importService';

import { FileChoicePage } from './FileChoicePage';
import { PreviewPage } from './PreviewPage';
import { ResultPage } from './ResultPage';

export function SpreadsheetImportScreen(): ReactNode {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  return (
    <Screen title="Import a Spreadsheet" backButton="close">
      {spreadsheet ? (
        <ImportSteps spreadsheet={spreadsheet} onCloseFile={() => setSpreadsheet(null)} />
      ) : (
        <FileChoicePage onRead={setSpreadsheet} />
      )}
    </Screen>
  );
}

interface ImportStepsProps {
  spreadsheet: Spreadsheet;
  onCloseFile: () => void;
}

/** Holds the setup, so that Undo returns to the preview as the user left it. */
function ImportSteps({ spreadsheet, onCloseFile }: ImportStepsProps): ReactNode {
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
      onCloseFile={onCloseFile}
      onImported={setResult}
    />
  );
}
