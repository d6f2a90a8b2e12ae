import { UnreadableImageError } from '@/domain/errors';
import { html } from '@/domain/reports/html';
import { getPaperSize } from '@/domain/reports/paper';
import type { Report, ReportImage } from '@/domain/reports/report';
import { getToday, type ServiceContext } from '@/services/serviceContext';
import { reportProgress } from '@/services/timeSlicing';

import type { ReportRequest, ReportResult } from './reportRequest';
import { renderThemeStyles } from './themeStyles';

/** The printer reports no progress, so the bar stays at this fraction while it runs. */
const PRINTING_FRACTION = 0.9;

/** Inlines the images and fonts of `report`, and prints it to a file. */
export async function printReport(
  context: ServiceContext,
  report: Report,
  request: ReportRequest,
): Promise<ReportResult> {
  const { lengthUnit } = await context.repositories.settings.getSettings();
  const imageUris = await encodeImages(context, report.images, request);
  const fonts = await context.reportPrinter.loadFonts();

  reportProgress(request, PRINTING_FRACTION);
  const paperSize = getPaperSize(lengthUnit);
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <title>${report.baseName}</title>
        ${renderThemeStyles(fonts, paperSize)} ${report.styles}
      </head>
      <body>
        ${report.renderBody({ imageUris, lengthUnit, today: getToday(context) })}
      </body>
    </html>`;
  const file = await context.reportPrinter.printToFile({
    html: markup.toString(),
    paperSize,
    baseName: report.baseName,
  });
  return { file, unreadablePhotoCount: report.images.length - imageUris.size };
}

/** Decodes one image at a time, to bound memory. Skips those that are missing or unreadable. */
async function encodeImages(
  { imageEncoder, photoStorage, reportPrinter }: ServiceContext,
  images: ReportImage[],
  request: ReportRequest,
): Promise<Map<string, string>> {
  const imageUris = new Map<string, string>();
  for (const [index, { fileName, maxEdgePx }] of images.entries()) {
    reportProgress(request, (PRINTING_FRACTION * index) / images.length);
    try {
      const image = await imageEncoder.encodeJpeg(photoStorage.getUri(fileName), maxEdgePx);
      const base64 = await reportPrinter.consumeTemporaryImage(image.temporaryUri);
      imageUris.set(fileName, `data:image/jpeg;base64,${base64}`);
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
    }
  }
  return imageUris;
}
