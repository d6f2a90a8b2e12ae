export type ReportPrinter = object;
