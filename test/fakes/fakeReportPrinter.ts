export class FakeReportPrinter {}
