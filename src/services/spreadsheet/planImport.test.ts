import { listAssumptions } from '@/domain/spreadsheet/assumptions';
import { encodeText, IMPORT_DEFAULTS, planFile, planRows } from '@test/fixtures/spreadsheets';
import { createWorkbook } from '@test/fixtures/workbook';

import { proposeImport } from './planImport';

it('joins a header of two rows whose first row has merged cells', async () => {
  const { records } = await planFile(
    'Title,Year,Image (cm),,Sheet (cm),\n,,Height,Width,Height,Width\nIslandia,1590,33,48,42,55',
  );

  expect(records).toMatchObject([
    { item: { imageHeightMm: 330, imageWidthMm: 480, sheetHeightMm: 420, sheetWidthMm: 550 } },
  ]);
});

describe('cells that fit no field', () => {
  it('keeps an unmapped column in the remarks under its heading, after the notes', async () => {
    const { record } = await planRows({ 'Framed?': 'yes', Notes: 'Wide margins' });

    expect(record.notes.remarks).toBe('Wide margins\nFramed?: yes');
  });

  it.each(['Date', 'Size', 'Height (cm)', 'Grade', 'Language', 'Paid', 'Print run', 'Favorite'])(
    'keeps an unreadable %s in the remarks',
    async (heading) => {
      const { record } = await planRows({ [heading]: 'see folder' });

      expect(record.notes.remarks).toBe(`${heading}: see folder`);
    },
  );

  it('warns of an unreadable value with its row and cause', async () => {
    const { warnings } = await planRows({ Date: '1590' }, { Date: 'an VII' });

    expect(warnings).toMatchObject([{ message: 'Row 3: “an VII” isn’t a date we can read' }]);
  });

  it('does not warn of a placeholder', async () => {
    expect((await planRows({ Paid: 'n/a', Size: '-', Value: '$ -' })).warnings).toEqual([]);
  });

  it('keeps the date of a valuation that has no amount', async () => {
    const { record } = await planRows({ Valuation: '', 'Valuation date': '2020' });

    expect(record.notes.remarks).toBe('Valuation date: 2020');
  });

  it('warns of a row that is wider than the header', async () => {
    const { warnings } = await planFile('Title,Maker\nIslandia,Ortelius, Abraham');

    expect(warnings).toMatchObject([{ rowNumber: 2, code: 'extraCells' }]);
  });

  it('warns of a shifted row whose last cell is empty', async () => {
    const { warnings } = await planFile(
      'Title,Maker,Engraver\nIslandia,Ortelius,\nGuiana,Blaeu, Joan,',
    );

    expect(warnings).toMatchObject([{ rowNumber: 3, code: 'extraCells' }]);
  });

  it('does not warn when every row ends with a delimiter', async () => {
    expect((await planFile('Title,Maker\nIslandia,Ortelius,\nGuiana,Blaeu,')).warnings).toEqual([]);
  });
});

describe('titles', () => {
  const LONG_TITLE = 'Nova tabula '.repeat(30).trim();

  it('shortens a long title and keeps it whole as the full title', async () => {
    const { record } = await planRows({ Title: LONG_TITLE });

    expect(record.item).toMatchObject({
      title: `${LONG_TITLE.slice(0, 299)}…`,
      fullTitle: LONG_TITLE,
    });
  });

  it('keeps a full title in the remarks when a long title takes its field', async () => {
    const { record } = await planRows({ Title: LONG_TITLE, 'Full title': 'Tabula' });

    expect(record.notes.remarks).toBe('Full title: Tabula');
  });

  it('refuses a file in which no column can hold titles', async () => {
    await expect(planFile('Year,Paid\n1590,40')).rejects.toMatchObject({ code: 'noTitleColumn' });
  });
});

describe('rows that are no item', () => {
  it.each([
    [',Blaeu', 'missingTitle'],
    ['-----', 'missingTitle'],
    ['Total,', 'totalRow'],
    ['TOTAL (5 maps),', 'totalRow'],
    ['Gesamtwert der Sammlung,', 'totalRow'],
    ['Title,Maker', 'repeatedHeader'],
  ])('reports %j by its row number', async (line, code) => {
    const plan = await planFile(`Title,Maker\n"Islandia\nSecond line",Ortelius\n\n${line}`);

    expect(plan).toMatchObject({ records: [{}], warnings: [{ rowNumber: 4, code }] });
  });

  it('reports totals whose label is in the first column', async () => {
    const { warnings } = await planFile('No,Title\n1,Islandia\nTotal,1');

    expect(warnings).toMatchObject([{ rowNumber: 3, code: 'totalRow' }]);
  });

  it('imports a title that only begins like a total', async () => {
    expect((await planRows({ Title: 'Total Eclipse of the Sun' })).records).toHaveLength(1);
  });

  it('reports data above the header', async () => {
    const { warnings } = await planFile('Guiana,Blaeu,1635\nTitle,Maker,Year\nIslandia,,');

    expect(warnings).toMatchObject([{ rowNumber: 1, code: 'aboveHeader' }]);
  });

  it('lists them before the warnings about cells', async () => {
    const { warnings } = await planFile('Title,Date\nIslandia,an VII\n,1635');

    expect(warnings.map((warning) => warning.rowNumber)).toEqual([3, 2]);
  });
});

describe('provenance', () => {
  it('makes the seller, date and price the collector’s own entry', async () => {
    const { record } = await planRows({ Dealer: 'Map fair', 'Bought on': '2019', Paid: '€310.50' });

    expect(record.provenanceEntries).toMatchObject([
      {
        source: 'Map fair',
        date: '2019',
        price: { amountMinor: 31050, currency: 'EUR' },
        isAcquisition: true,
      },
    ]);
  });

  it('gives a purchase without a seller the source "Not recorded"', async () => {
    const { record } = await planRows({ Paid: '€310' });

    expect(record.provenanceEntries).toMatchObject([{ source: 'Not recorded' }]);
  });

  it('puts an earlier owner before the purchase', async () => {
    const { record } = await planRows({ Seller: 'Map fair', Provenance: 'Lenshoek' });

    expect(record.provenanceEntries).toMatchObject([
      { source: 'Lenshoek', isAcquisition: false },
      { source: 'Map fair', isAcquisition: true },
    ]);
  });

  it('adds no entry for empty cells', async () => {
    expect((await planRows({ Seller: '', Paid: '' })).record.provenanceEntries).toEqual([]);
  });
});

describe('assumptions', () => {
  async function listAssumptionCodes(bytes: Uint8Array) {
    const proposal = await proposeImport(bytes, IMPORT_DEFAULTS);
    return listAssumptions(proposal, 'USD').map((warning) => warning.code);
  }

  it.each([
    ['assumedCurrency', encodeText('Title,Paid\nIslandia,40\nGuiana,50')],
    ['assumedTitleColumn', encodeText('Heiti,Year\nIslandia,1590')],
    [
      'otherWorksheet',
      createWorkbook({ Maps: [['Title'], ['Islandia']], Views: [['Title'], ['Delft']] }),
    ],
  ])('lists %s once', async (code, bytes) => {
    expect(await listAssumptionCodes(bytes)).toEqual([code]);
  });

  it('lists none for a file that states everything', async () => {
    const bytes = encodeText('Title,Size (h x w),Paid (£)\nIslandia,33 x 48 cm,40');

    expect(await listAssumptionCodes(bytes)).toEqual([]);
  });
});
