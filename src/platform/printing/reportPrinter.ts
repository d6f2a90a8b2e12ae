import type { PaperSize } from '@/domain/reports/paper';
import type { ExportFile } from '@/platform/files/fileExchange';

export interface ReportFont {
  family: string;
  /** The TrueType file. */
  base64: string;
}

export interface PrintJob {
  /** A self-contained document: the iOS renderer cannot load local files. */
  html: string;
  paperSize: PaperSize;
  /** The file name without its extension. */
  baseName: string;
}

export interface ReportPrinter {
  /** Returns the bundled font of each of FONT_FAMILIES. */
  loadFonts(): Promise<ReportFont[]>;
  /** Returns a temporary file of the image encoder as base64, and deletes the file. */
  consumeTemporaryImage(temporaryUri: string): Promise<string>;
  /** Deletes the files of earlier jobs. Rejects with StorageFullError when the device is full. */
  printToFile(job: PrintJob): Promise<ExportFile>;
}
