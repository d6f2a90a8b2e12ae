import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '@/constants/fontAssets';
import { PAGE_MARGINS } from '@/domain/reports/paper';
import type { ExportFile } from '@/platform/files/fileExchange';
import { classifyWriteError, deleteCacheFile } from '@/platform/fileSystem';

import type { PrintJob, ReportFont, ReportPrinter } from './reportPrinter';

const REPORTS_DIRECTORY_NAME = 'reports';

export function createExpoReportPrinter(): ReportPrinter {
  return { loadFonts, consumeTemporaryImage, printToFile };
}

function loadFonts(): Promise<ReportFont[]> {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetId]) => {
      // Uses no network in a release build: Android copies the font out of the APK.
      const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
      return { family, base64: await new File(localUri ?? uri).base64() };
    }),
  );
}

async function consumeTemporaryImage(temporaryUri: string): Promise<string> {
  try {
    return await new File(temporaryUri).base64();
  } finally {
    deleteCacheFile(temporaryUri);
  }
}

async function printToFile({ html, paperSize, baseName }: PrintJob): Promise<ExportFile> {
  try {
    const reportsDirectory = new Directory(Paths.cache, REPORTS_DIRECTORY_NAME);
    if (reportsDirectory.exists) reportsDirectory.delete();
    const { uri } = await printToFileAsync({
      html,
      ...paperSize,
      // Only iOS reads `margins`. Android takes the same values from the `@page` rule.
      margins: PAGE_MARGINS,
      // Android would otherwise scale the text by the system font size.
      textZoom: 100,
    });
    return await movePrintedFile(uri, `${baseName}.pdf`);
  } catch (error) {
    throw classifyWriteError(error);
  }
}

/** Each job has its own directory, so that a cancelled job never replaces the file of a later one. */
async function movePrintedFile(printedUri: string, name: string): Promise<ExportFile> {
  try {
    const directory = new Directory(Paths.cache, REPORTS_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    await new File(printedUri).move(file);
    return { uri: file.uri, name, mimeType: 'application/pdf', size: file.size };
  } finally {
    deleteCacheFile(printedUri);
  }
}
