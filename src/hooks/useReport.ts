import type { PrivateField } from '@/domain/reports/privateFields';
import type { ReportRequest, ReportResult } from '@/services/reports/reportRequest';
import type { ServiceContext } from '@/services/serviceContext';

import { useCancellableTask, type CancellableTask } from './useCancellableTask';

export type ReportCreator = (
  context: ServiceContext,
  request: ReportRequest,
) => Promise<ReportResult>;

export function useReport(
  createReport: ReportCreator,
  includedFields: PrivateField[],
): CancellableTask<ReportResult> {
  return useCancellableTask((context, options) =>
    createReport(context, { ...options, includedFields }),
  );
}
