import type { PrivateField } from '@/domain/reports/privateFields';
import type { ReportProgress } from '@/domain/reports/reportProgress';
import type { ExportFile } from '@/platform/files/fileExchange';

export interface ReportRequest {
  includedFields: PrivateField[];
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

export interface ReportResult {
  file: ExportFile;
  unreadablePhotoCount: number;
}

/** Reports `progress` before a step of the work, or throws when `request.signal` is aborted. */
export function beginStep(request: ReportRequest, progress: ReportProgress): void {
  if (request.signal.aborted) throw new Error(`The report was aborted at stage ${progress.stage}`);
  request.onProgress(progress);
}
