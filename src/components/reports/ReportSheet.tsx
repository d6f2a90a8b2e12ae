import { useState, type ReactNode } from 'react';

import { ExportFileActions } from '@/components/files/ExportFileActions';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getErrorMessage } from '@/domain/errors';
import type { PrivateField, PrivateFieldOption } from '@/domain/reports/privateFields';
import { useReport, type ReportCreator } from '@/hooks/useReport';

import { FinishedReport } from './FinishedReport';
import { PrivateFieldSwitches } from './PrivateFieldSwitches';

interface ReportSheetProps {
  title: string;
  options: PrivateFieldOption[];
  createReport: ReportCreator;
  onClose: () => void;
  /** Describes the report, above the switches. */
  children: ReactNode;
}

/** Creates one report per mount, so that every new report starts with its private fields off. */
export function ReportSheet({
  title,
  options,
  createReport,
  onClose,
  children,
}: ReportSheetProps): ReactNode {
  const [includedFields, setIncludedFields] = useState<PrivateField[]>([]);
  const { state, startTask } = useReport(createReport, includedFields);

  if (state.status === 'succeeded') {
    return (
      <BottomSheet
        title={title}
        onClose={onClose}
        footer={<ExportFileActions file={state.result.file} />}
      >
        <FinishedReport
          {...state.result}
          includedOptions={options.filter(({ field }) => includedFields.includes(field))}
        />
      </BottomSheet>
    );
  }

  const errorMessage =
    state.status === 'failed' ? getErrorMessage(state.error, 'Could not create the PDF') : null;
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={errorMessage ? 'Try again' : 'Create PDF'}
        isBusy={state.status === 'running'}
        onPress={startTask}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      {children}
      {state.status === 'running' ? (
        <ProgressBar label="Making your PDF" fraction={state.fraction} />
      ) : (
        <PrivateFieldSwitches
          options={options}
          includedFields={includedFields}
          onChange={setIncludedFields}
        />
      )}
    </BottomSheet>
  );
}
