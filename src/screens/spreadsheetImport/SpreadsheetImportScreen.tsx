export function SpreadsheetImportScreen(): null {
  return null;
}
