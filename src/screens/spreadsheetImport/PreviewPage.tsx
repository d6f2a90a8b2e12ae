import type { ReactNode } from 'react';

import { ProgressPage } from '@/components/files/ProgressPage';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ImportPlan } from '@/domain/spreadsheet/importPlan';
import type { ImportSetup } from '@/domain/spreadsheet/importSetup';
import { formatCount } from '@/domain/text/wording';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useImportCommit, useImportPlan, type CompletedImport } from '@/hooks/useSpreadsheetImport';
import type { Spreadsheet } from '@/services/spreadsheet/importService';

import { ColumnsCard } from './ColumnsCard';
import { QuestionsCard } from './QuestionsCard';
import { SummaryCard } from './SummaryCard';
import { WarningsNotice } from './WarningsNotice';
import { WorksheetRow } from './WorksheetRow';

interface PreviewPageProps {
  spreadsheet: Spreadsheet;
  setup: ImportSetup;
  hasChanges: boolean;
  wasUndone: boolean;
  onChangeSetup: (setup: ImportSetup) => void;
  onPickAnotherFile: () => void;
  onImported: (result: CompletedImport) => void;
}

export function PreviewPage({
  spreadsheet,
  setup,
  hasChanges,
  wasUndone,
  onChangeSetup,
  onPickAnotherFile,
  onImported,
}: PreviewPageProps): ReactNode {
  const { plan, progress, errorMessage: planErrorMessage } = useImportPlan(setup);
  const { startImport, isImporting, fraction, errorMessage } = useImportCommit(onImported);
  useLeaveGuard({
    hasUnsavedChanges: hasChanges && !isImporting,
    message: 'Nothing has been imported, and your choices for this file will be lost.',
  });

  if (isImporting) {
    return <ProgressPage icon="grid-outline" title="Importing your items" fraction={fraction} />;
  }

  const newCount = plan?.records.length ?? 0;
  const footer = planErrorMessage ? (
    // A new setup object is planned again.
    <Button label="Try again" onPress={() => onChangeSetup({ ...setup })} />
  ) : (
    <>
      {!!progress && <ProgressBar label="Checking the rows" fraction={progress} />}
      <Button
        label={newCount > 0 ? `Import ${formatCount(newCount, 'item')}` : 'Import'}
        isDisabled={progress !== null || newCount === 0}
        onPress={() => plan && startImport(plan)}
      />
    </>
  );
  return (
    <FormPage footer={footer} errorMessage={errorMessage ?? planErrorMessage}>
      {wasUndone && (
        <Notice tone="primary" icon="arrow-undo-outline" title="The import was undone" />
      )}
      <SummaryCard fileName={spreadsheet.fileName} plan={plan}>
        <WorksheetRow tables={spreadsheet.tables} setup={setup} onChange={onChangeSetup} />
      </SummaryCard>
      {plan && (
        <QuestionsCard
          ambiguousCells={plan.ambiguousCells}
          setup={setup}
          onChange={onChangeSetup}
        />
      )}
      {plan && <PlanNotice plan={plan} setup={setup} />}
      <ColumnsCard setup={setup} onChange={onChangeSetup} />
      <LinkButton label="Choose another file" onPress={onPickAnotherFile} />
    </FormPage>
  );
}

function PlanNotice({ plan, setup }: { plan: ImportPlan; setup: ImportSetup }): ReactNode {
  const hasNewItems = plan.records.length > 0;
  if (!hasNewItems && !setup.mapping.includes('title')) {
    return (
      <Notice
        tone="warning"
        title="Which column holds the titles?"
        message="Every item needs one. Set a column below to Title."
      />
    );
  }
  return (
    <>
      {!hasNewItems && plan.existingCount > 0 && (
        <Notice
          tone="primary"
          icon="checkmark-circle-outline"
          title="Nothing new to import"
          message="These items are already in your vault, and are left as they are."
        />
      )}
      <WarningsNotice warnings={plan.warnings} />
    </>
  );
}
