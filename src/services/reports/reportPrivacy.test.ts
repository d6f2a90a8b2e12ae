import { ITEM_TEXT_LABELS } from '@/domain/records/itemLabels';
import type { PrivateField } from '@/domain/reports/privateFields';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { REPORT_CITATION, REPORT_RECORD } from '@test/fixtures/reportRecord';
import { createReportRequest } from '@test/fixtures/reportRequest';

import { createInventoryReport } from './inventoryReportService';
import { createSheetReport } from './sheetReportService';

/** The private values of REPORT_RECORD, as a report prints them. */
const PRIVATE_TEXTS: Record<PrivateField, string[]> = {
  prices: ['£1,900', '€7,250'],
  valuation: ['€9,100'],
  physicalLocation: ['Plan chest, drawer 4'],
  remarks: ['Insured under policy 4471'],
  provenanceNotes: ['Sold below the estimate'],
};
const PRIVATE_FIELDS = Object.keys(PRIVATE_TEXTS) as PrivateField[];

const MARKUP = '"><injected>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;injected&gt;';
const FREE_TEXT_KEYS = [
  ...Object.keys(ITEM_TEXT_LABELS),
  ...['dateText', 'legendLanguages', 'date', 'attributionNotes', 'remarks', 'source', 'notes'],
  ...['overrideReason', 'paperNotes', 'watermark', 'caption', 'work', 'conservator'],
  ...['candidateMaker', 'observation', 'referenceText', 'author', 'pagePlate', 'catalogueNo'],
];

const REPORT_DATA = { records: [REPORT_RECORD], citations: [REPORT_CITATION] };

/** Returns REPORT_DATA with MARKUP in every property named `targetKey`, at any depth. */
function insertMarkup(targetKey: string): typeof REPORT_DATA {
  return JSON.parse(JSON.stringify(REPORT_DATA), (key, value) => {
    if (key !== targetKey) return value;
    return Array.isArray(value) ? [MARKUP] : MARKUP;
  });
}

async function printSheetReport(includedFields: PrivateField[], data = REPORT_DATA) {
  const device = await createFakeDevice(data);
  await createSheetReport(device, data.records[0], createReportRequest({ includedFields }));
  return device.reportPrinter.jobs[0].html;
}

async function printInventory(includedFields: PrivateField[], data = REPORT_DATA) {
  const device = await createFakeDevice(data);
  await createInventoryReport(device, createReportRequest({ includedFields }));
  return device.reportPrinter.jobs[0].html;
}

function findPrivateTexts(html: string) {
  return Object.values(PRIVATE_TEXTS)
    .flat()
    .filter((text) => html.includes(text));
}

describe('sheet report', () => {
  it('has no private value by default', async () => {
    expect(findPrivateTexts(await printSheetReport([]))).toEqual([]);
  });

  it.each(PRIVATE_FIELDS)('adds only %s when that field is included', async (field) => {
    expect(findPrivateTexts(await printSheetReport([field]))).toEqual(PRIVATE_TEXTS[field]);
  });

  it.each(FREE_TEXT_KEYS)('keeps markup in %s as text', async (key) => {
    const html = await printSheetReport(PRIVATE_FIELDS, insertMarkup(key));

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<injected');
  });
});

describe('inventory', () => {
  it('has no private value by default', async () => {
    expect(findPrivateTexts(await printInventory([]))).toEqual([]);
  });

  it.each(['valuation', 'physicalLocation'] as const)(
    'adds only %s when that field is included',
    async (field) => {
      expect(findPrivateTexts(await printInventory([field]))).toEqual(PRIVATE_TEXTS[field]);
    },
  );

  it('adds only the price that the collector paid when prices are included', async () => {
    expect(findPrivateTexts(await printInventory(['prices']))).toEqual(['€7,250']);
  });

  it.each(['title', 'inventoryNumber', 'cartographer', 'physicalLocation'])(
    'keeps markup in %s as text',
    async (key) => {
      const html = await printInventory(PRIVATE_FIELDS, insertMarkup(key));

      expect(html).toContain(ESCAPED_MARKUP);
      expect(html).not.toContain('<injected');
    },
  );
});
