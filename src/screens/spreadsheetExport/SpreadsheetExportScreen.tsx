export function SpreadsheetExportScreen(): null {
  return null;
}
