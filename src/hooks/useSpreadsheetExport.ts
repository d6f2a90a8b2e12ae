import { useState } from 'react';

import type { ExportFile } from '@/platform/files/fileExchange';
import { exportSpreadsheet } from '@/services/spreadsheet/exportService';

import { useAsyncAction } from './useAsyncAction';
import { useServiceContext } from './useServiceContext';

interface SpreadsheetExport {
  startExport(): void;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
  file: ExportFile | null;
  errorMessage: string | null;
}

export function useSpreadsheetExport(): SpreadsheetExport {
  const context = useServiceContext();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  const [file, setFile] = useState<ExportFile | null>(null);

  async function writeFile(): Promise<void> {
    setProgress(0);
    setFile(await exportSpreadsheet(context, setProgress));
  }

  return {
    startExport: () => runAction(writeFile),
    isExporting: isRunning,
    progress,
    file,
    errorMessage,
  };
}
