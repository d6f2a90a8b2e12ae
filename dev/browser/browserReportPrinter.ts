import { FONT_ASSETS } from '@/constants/fontAssets';
import { StorageFullError } from '@/domain/errors';
import type { ReportPrinter } from '@/platform/printing/reportPrinter';
import { Asset } from 'expo-asset';

import { fetchBytes } from './fetchBytes';
import { getScenario } from './scenario';

/** A web page cannot print to a file, so the result is the HTML that a phone would print. */
export function createBrowserReportPrinter(): ReportPrinter {
  return {
    loadFonts: () =>
      Promise.all(
        Object.entries(FONT_ASSETS).map(async ([family, assetId]) => ({
          family,
          base64: await fetchBase64(Asset.fromModule(assetId).uri),
        })),
      ),

    consumeTemporaryImage: (temporaryUri) =>
      fetchBase64(temporaryUri).finally(() => URL.revokeObjectURL(temporaryUri)),

    async printToFile({ html, baseName }) {
      if (getScenario() === 'storage-full') throw new StorageFullError();
      const blob = new Blob([html], { type: 'text/html' });
      return {
        uri: URL.createObjectURL(blob),
        name: `${baseName}.html`,
        mimeType: blob.type,
        size: blob.size,
      };
    },
  };
}

async function fetchBase64(url: string): Promise<string> {
  return btoa(Array.from(await fetchBytes(url), (byte) => String.fromCharCode(byte)).join(''));
}
