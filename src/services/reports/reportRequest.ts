import type { PrivateField } from '@/domain/reports/privateFields';
import type { ExportFile } from '@/platform/files/fileExchange';
import type { TaskOptions } from '@/services/timeSlicing';

export interface ReportRequest extends TaskOptions {
  includedFields: PrivateField[];
}

export interface ReportResult {
  file: ExportFile;
  unreadablePhotoCount: number;
}
