export function ShareReportButton(): null {
  return null;
}
