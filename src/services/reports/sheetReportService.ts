import { getCitationIds } from '@/domain/citations/citationReferences';
import type { ItemRecord } from '@/domain/records/types';
import { redactRecord } from '@/domain/reports/privateFields';
import { buildSheetReport } from '@/domain/reports/sheetReport';
import type { ServiceContext } from '@/services/serviceContext';

import { printReport } from './printReport';
import type { ReportRequest, ReportResult } from './reportRequest';

export async function createSheetReport(
  context: ServiceContext,
  record: ItemRecord,
  request: ReportRequest,
): Promise<ReportResult> {
  const citations = await context.repositories.citations.getCitations(getCitationIds(record));
  const report = buildSheetReport(redactRecord(record, request.includedFields), citations);
  return printReport(context, report, request);
}
