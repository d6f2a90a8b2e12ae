import { useState, type ReactNode } from 'react';

import { ExportFileActions } from '@/components/files/ExportFileActions';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PrivateField, PrivateFieldOption } from '@/domain/reports/privateFields';
import { describeProgress } from '@/domain/reports/reportProgress';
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
  const { startReport, progress, result, errorMessage } = useReport(createReport);

  if (result) {
    return (
      <BottomSheet
        title={title}
        onClose={onClose}
        footer={<ExportFileActions file={result.file} />}
      >
        <FinishedReport
          {...result}
          includedOptions={options.filter(({ field }) => includedFields.includes(field))}
        />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={errorMessage ? 'Try again' : 'Create PDF'}
        isBusy={progress !== null}
        onPress={() => startReport(includedFields)}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      {children}
      {progress ? (
        <ProgressBar {...describeProgress(progress)} />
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
