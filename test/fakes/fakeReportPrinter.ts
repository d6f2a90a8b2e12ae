import { FONT_FAMILIES } from '@/constants/theme';
import type { PrintJob, ReportPrinter } from '@/platform/printing/reportPrinter';

export class FakeReportPrinter implements ReportPrinter {
  /** While set, every print rejects with this error. */
  printError: Error | null = null;
  /** Every print waits for this promise. */
  printCompletion = Promise.resolve();
  readonly jobs: PrintJob[] = [];
  readonly consumedUris: string[] = [];

  async loadFonts() {
    return Object.values(FONT_FAMILIES).map((family) => ({ family, base64: btoa(family) }));
  }

  async consumeTemporaryImage(temporaryUri: string) {
    this.consumedUris.push(temporaryUri);
    return btoa(temporaryUri);
  }

  async printToFile(job: PrintJob) {
    await this.printCompletion;
    if (this.printError) throw this.printError;
    this.jobs.push(job);
    const name = `${job.baseName}.pdf`;
    return {
      uri: `file:///cache/reports/${name}`,
      name,
      mimeType: 'application/pdf',
      size: job.html.length,
    };
  }

  /** Returns the markup of the body of the last job. */
  getPrintedBody() {
    const job = this.jobs.at(-1);
    if (!job) throw new Error('printToFile has not completed any job');
    return job.html.slice(job.html.indexOf('<body>'));
  }

  /** Returns the body of the last job without its tags. Character references stay as they are. */
  getPrintedText() {
    return this.getPrintedBody()
      .replace(/(<[^>]*>|\s)+/g, ' ')
      .trim();
  }
}
