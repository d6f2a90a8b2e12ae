import type { ReportPrinter } from '@/platform/printing/reportPrinter';

export function createBrowserReportPrinter(): ReportPrinter {
  return {};
}
