import type { ItemRecord } from '@/domain/records/types';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { REPORT_CITATION, REPORT_RECORD } from '@test/fixtures/reportRecord';
import { createReportRequest } from '@test/fixtures/reportRequest';

import type { ReportRequest } from './reportRequest';
import { createSheetReport } from './sheetReportService';

let device: FakeDevice;

beforeEach(async () => {
  device = await createFakeDevice({ citations: [REPORT_CITATION] });
});

function printRecord(record: ItemRecord, requestFields?: Partial<ReportRequest>) {
  return createSheetReport(device, record, createReportRequest(requestFields));
}

function getSectionHeadings() {
  return device.reportPrinter.getPrintedBody().match(/(?<=<h[23]>)[^<]+/g) ?? [];
}

describe('sections', () => {
  it('omits every section for a title-only item', async () => {
    await printRecord(createItemRecord({ title: 'Islandia' }));

    expect(device.reportPrinter.getPrintedText()).toMatch(
      /^Sheet Report \d+ November 2026 Islandia$/,
    );
  });

  it('prints the catalogue description before the condition report', async () => {
    await printRecord(REPORT_RECORD);

    expect(getSectionHeadings()).toEqual([
      'Identification',
      'Makers',
      'Attribution',
      'Edition',
      'Provenance',
      'References',
      'Further Views',
      'Condition Report',
      'Grade',
      'Defects',
      'Paper',
      'Watermark',
      'Damage Map',
      'Photographs',
      'Conservation',
    ]);
  });

  it('numbers the markers across both sides, in the legends and in the captions', async () => {
    const photos = [
      createPhoto({ role: 'front' }),
      createPhoto({ role: 'back' }),
      createPhoto({ role: 'defect', defectTag: 'mold' }),
      createPhoto({ role: 'defect', defectTag: 'stain', location: { side: 'back', x: 0, y: 0 } }),
      createPhoto({ role: 'defect', defectTag: 'crease', location: { side: 'front', x: 1, y: 1 } }),
    ];

    await printRecord(createItemRecord({}, { photos }));

    expect(device.reportPrinter.getPrintedText()).toContain(
      'Damage Map Front 2 2 Crease Back 1 1 Stain Photographs Mold 1 Stain 2 Crease',
    );
  });
});

describe('photos', () => {
  const unreadableRecord = createItemRecord(
    {},
    {
      photos: [
        createPhoto(),
        createPhoto({ role: 'defect', fileName: 'corrupt.jpg', caption: 'Tide line' }),
      ],
    },
  );

  it('shows all 30 photos of a full item', async () => {
    await printRecord(REPORT_RECORD);

    expect(new Set(device.reportPrinter.getPrintedBody().match(/data:image[^"]+/g)).size).toBe(30);
  });

  it('deletes every temporary image', async () => {
    await printRecord(REPORT_RECORD);

    expect(new Set(device.reportPrinter.consumedUris).size).toBe(device.imageEncoder.calls.length);
  });

  it('counts an unreadable photo instead of failing', async () => {
    expect((await printRecord(unreadableRecord)).unreadablePhotoCount).toBe(1);
  });

  it('keeps the caption of an unreadable photo', async () => {
    await printRecord(unreadableRecord);

    expect(device.reportPrinter.getPrintedText()).toContain('Photo unavailable Defect Tide line');
  });

  it('reports progress for each photo', async () => {
    const onProgress = jest.fn();

    await printRecord(unreadableRecord, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.45, 0.9]);
  });

  it('encodes no further photo after the signal is aborted', async () => {
    const controller = new AbortController();

    const report = printRecord(REPORT_RECORD, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(report).rejects.toThrow('aborted');
    expect(device.imageEncoder.calls).toHaveLength(1);
  });
});

describe('file', () => {
  it.each([
    ['Maris Pacifici', 'Maris Pacifici - Sheet report.pdf'],
    ['Côte d’Or: 1/2 [100%]', 'Côte d Or 1 2 100 - Sheet report.pdf'],
    ['???', 'Sheet report.pdf'],
  ])('names the report of "%s" "%s"', async (title, expectedName) => {
    expect((await printRecord(createItemRecord({ title }))).file.name).toBe(expectedName);
  });

  it('keeps the name of a long title within 255 bytes', async () => {
    const { file } = await printRecord(createItemRecord({ title: '𠮷'.repeat(150) }));

    expect(Buffer.byteLength(file.name)).toBeLessThanOrEqual(255);
  });

  it.each([
    ['cm', { width: 595, height: 842 }],
    ['in', { width: 612, height: 792 }],
  ] as const)('selects the paper size for lengthUnit %s', async (lengthUnit, expectedSize) => {
    await device.repositories.settings.updateSettings({ lengthUnit });

    await printRecord(createItemRecord());

    expect(device.reportPrinter.jobs[0].paperSize).toEqual(expectedSize);
  });
});
