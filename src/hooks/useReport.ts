import { useEffect, useRef, useState } from 'react';

import type { PrivateField } from '@/domain/reports/privateFields';
import type { ReportProgress } from '@/domain/reports/reportProgress';
import type { ReportRequest, ReportResult } from '@/services/reports/reportRequest';
import type { ServiceContext } from '@/services/serviceContext';

import { useAsyncAction } from './useAsyncAction';
import { useServiceContext } from './useServiceContext';

export type ReportCreator = (
  context: ServiceContext,
  request: ReportRequest,
) => Promise<ReportResult>;

interface ReportTask {
  startReport(includedFields: PrivateField[]): void;
  /** Null unless a report is being created. */
  progress: ReportProgress | null;
  result: ReportResult | null;
  errorMessage: string | null;
}

/** Not a mutation, because a report changes no data. Unmounting cancels the report. */
export function useReport(createReport: ReportCreator): ReportTask {
  const context = useServiceContext();
  const { runAction, isRunning, errorMessage } = useAsyncAction('Could not create the PDF');
  const [progress, setProgress] = useState<ReportProgress>({ stage: 'records' });
  const [result, setResult] = useState<ReportResult | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startReport(includedFields: PrivateField[]): void {
    runAction(async () => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setResult(await createReport(context, { includedFields, signal, onProgress: setProgress }));
    });
  }

  return { startReport, progress: isRunning ? progress : null, result, errorMessage };
}
