import { planRows } from '@test/fixtures/spreadsheets';

describe('dates', () => {
  it('derives the century from the date', async () => {
    const { record } = await planRows({ Date: '[ca. 1595]' });

    expect(record.item).toMatchObject({ yearFrom: 1595, dateText: '[ca. 1595]', century: 16 });
  });

  it.each([
    ['25/6/1794', '1794-06-05'],
    ['6/25/1794', '1794-05-06'],
  ])('takes the day and month order from another row with %s', async (otherDate, expectedDate) => {
    const { record } = await planRows({ Date: '5/6/1794' }, { Date: otherDate });

    expect(record.item.dateExact).toBe(expectedDate);
  });

  it('takes the day and month order from the heading', async () => {
    const { record } = await planRows({ 'Date (dd/mm/yyyy)': '5/6/1794' });

    expect(record.item.dateExact).toBe('1794-06-05');
  });

  it('does not guess the order when the other rows disagree', async () => {
    const plan = await planRows({ Date: '5/6/1794' }, { Date: '25/6/1794' }, { Date: '6/25/1794' });

    expect(plan.warnings).toMatchObject([{ rowNumber: 2, code: 'ambiguousDayMonth' }]);
  });

  it.each([
    ['25.05.2019', '2019-05-25'],
    ['5/25/19', '2019-05-25'],
    ['25-May-98', '1998-05-25'],
    ['May 2019', 'May 2019'],
    ['as a student', 'as a student'],
  ])('stores the purchase date %j as %j', async (text, expectedDate) => {
    const { record } = await planRows({ 'Purchase date': text });

    expect(record.provenanceEntries[0].date).toBe(expectedDate);
  });

  it.each([
    ['43610', 'serialDate'],
    ['2026-12-01', 'futureDate'],
    ['#VALUE!', 'unreadable'],
  ])('warns of the purchase date %j', async (text, code) => {
    expect((await planRows({ 'Purchase date': text })).warnings).toMatchObject([{ code }]);
  });

  it('refuses an exported date text that an edited date contradicts', async () => {
    const { record } = await planRows({
      Date: '1612',
      'Date as written': '1590',
      'Platemark ID': 'item-1',
    });

    expect(record.item).toMatchObject({ yearFrom: 1612, dateText: null });
  });
});

describe('sizes', () => {
  it.each<[string, Record<string, string>]>([
    ['one cell', { Size: '35,5 x 48,5 cm' }],
    ['a unit in the heading', { 'Size in cm': '35.5 x 48.5' }],
    ['an order in the heading', { 'Size (WxH)': '485 x 355 mm' }],
    ['marked sides', { Size: '48.5 w x 35.5 cm h' }],
    ['separate columns', { 'Height (cm)': '35.5', width_mm: '485' }],
    ['a unit column', { Height: '35.5', Width: '48.5', Unit: 'cm' }],
    ['a unit in the cell that overrides the heading', { 'Size (in)': '355 x 485 mm' }],
    ['exponent notation', { 'Height (cm)': '3.55E+01', 'Width (cm)': '4.85e1' }],
  ])('reads a size from %s', async (_, row) => {
    const { record } = await planRows(row);

    expect(record.item).toMatchObject({ imageHeightMm: 355, imageWidthMm: 485 });
  });

  it('takes the unit that the other cells of the column state', async () => {
    const { record } = await planRows({ Size: '10 x 20' }, { Size: '13 x 19 in' });

    expect(record.item.imageHeightMm).toBe(254);
  });

  it.each([{ Size: '35 x 48' }, { Height: '35' }])('does not guess the unit of %j', async (row) => {
    expect((await planRows(row)).warnings).toMatchObject([{ code: 'missingUnit' }]);
  });

  it('reads an unlabeled size in a sheet column as that of the sheet', async () => {
    const { record } = await planRows({ 'Paper size': '40 x 55 cm' });

    expect(record.item).toMatchObject({ imageHeightMm: null, sheetHeightMm: 400 });
  });

  it('keeps a physical description in the remarks besides its size', async () => {
    const { record } = await planRows({ Extent: '1 map : col. ; 44 x 86 cm.' });

    expect(record).toMatchObject({
      item: { imageHeightMm: 440 },
      notes: { remarks: 'Extent: 1 map : col. ; 44 x 86 cm.' },
    });
  });

  it('does not repeat a plain size in the remarks', async () => {
    expect((await planRows({ Size: '13½ × 19 in.' })).record.notes.remarks).toBeNull();
  });
});

describe('money', () => {
  it.each<[string, Record<string, string>, string]>([
    ['a symbol in the heading', { 'Paid (£)': '1,900' }, 'GBP'],
    ['a code in the heading', { 'Price CAD': '$1,900' }, 'CAD'],
    ['a currency column', { Paid: '1900', Currency: 'chf' }, 'CHF'],
    ['the cell, before the heading', { 'Paid (£)': '1.900 €' }, 'EUR'],
  ])('takes the currency from %s', async (_, row, currency) => {
    const { record } = await planRows(row);

    expect(record.provenanceEntries[0].price).toEqual({ amountMinor: 190000, currency });
  });

  it('takes the currency that most cells of the column state', async () => {
    const { record } = await planRows({ Value: '40' }, { Value: '€50' }, { Value: '€60' });

    expect(record.item.valuation?.currency).toBe('EUR');
  });

  it('asks for the currency when only a few cells state one', async () => {
    const { ambiguousCells } = await planRows({ Value: '40' }, { Value: '50' }, { Value: '€60' });

    expect(ambiguousCells).toEqual({ currency: { rowNumber: 2, text: '40' } });
  });

  it('asks which currency "kr" stands for', async () => {
    expect((await planRows({ Paid: '400 kr' })).ambiguousCells).toHaveProperty('currency');
  });

  it('does not read three decimals as thousands in a column with decimal points', async () => {
    const { warnings } = await planRows({ Paid: '387.625' }, { Paid: '310.50' });

    expect(warnings).toMatchObject([{ rowNumber: 2, code: 'ambiguousSeparator' }]);
  });

  it('reads grouped thousands beside the decimal point of another currency', async () => {
    const { record } = await planRows({ Value: 'EUR 1.900' }, { Value: '£310.50' });

    expect(record.item.valuation?.amountMinor).toBe(190000);
  });

  it('applies the currency column to a valuation too', async () => {
    const { record } = await planRows({ Value: '40', Currency: 'EUR' });

    expect(record.item.valuation?.currency).toBe('EUR');
  });

  it('does not read an amount whose currency cell is unknown', async () => {
    const { record } = await planRows({ Paid: '40', Currency: 'ducats' });

    expect(record.notes.remarks).toBe('Paid: 40\nCurrency: ducats');
  });
});

describe('grades', () => {
  it.each([
    ['VG', 'VeryGood'],
    ['V.G.', 'VeryGood'],
    ['very good', 'VeryGood'],
    ['Très bon état', 'VeryGood'],
    ['In good condition.', 'Good'],
    ['Fine, light toning', 'Fine'],
    ['near fine', null],
    ['Good margins', null],
    ['Good - Very Good', null],
  ])('reads %j as %s', async (text, expectedGrade) => {
    expect((await planRows({ Condition: text })).record.condition.finalGrade).toBe(expectedGrade);
  });

  it.each(['VG+', 'Fine, light toning'])('keeps %j in the remarks too', async (text) => {
    expect((await planRows({ Grade: text })).record.notes.remarks).toBe(`Grade: ${text}`);
  });
});

describe('languages', () => {
  it.each([
    'French, Latin',
    'fre | lat',
    'fr la',
    'frelat',
    'Français et latin',
    'In het Frans en Latijn',
  ])('reads %j', async (text) => {
    const { record } = await planRows({ Language: text });

    expect(record.item.legendLanguages).toEqual(['French', 'Latin']);
  });

  it('keeps a partly known list in the remarks too', async () => {
    const { record } = await planRows({ Language: 'Latin, Tupi' });

    expect(record).toMatchObject({
      item: { legendLanguages: ['Latin'] },
      notes: { remarks: 'Language: Latin, Tupi' },
    });
  });
});

it('reads an inch mark in a heading as the unit of its column', async () => {
  const { record } = await planRows({ 'Height (")': '10' });

  expect(record.item.imageHeightMm).toBe(254);
});

it.each([
  ['[17..]', 1700, 1799],
  ['[176.]', 1760, 1769],
])('reads the periods of %s as unknown digits', async (text, yearFrom, yearTo) => {
  expect((await planRows({ Date: text })).record.item).toMatchObject({ yearFrom, yearTo });
});
