import type { ReportPrinter } from './reportPrinter';

export function createExpoReportPrinter(): ReportPrinter {
  return {};
}
