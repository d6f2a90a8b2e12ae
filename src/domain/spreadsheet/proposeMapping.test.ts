import { assignTarget, FIELD_LABELS, FIELDS } from './fields';
import { listTargets, proposeMapping } from './proposeMapping';

/** Returns the targets of the columns that follow a title column. */
function proposeTargets(samplesByHeading: Record<string, string>) {
  const columns = Object.entries({ Title: 'Islandia', ...samplesByHeading }).map(
    ([heading, sample], cellIndex) => ({ cellIndex, heading, samples: sample ? [sample] : [] }),
  );
  return proposeMapping(columns).slice(1);
}

it('maps the label of every field to that field', () => {
  const columns = FIELDS.map((field, cellIndex) => ({
    cellIndex,
    heading: FIELD_LABELS[field],
    samples: ['1'],
  }));

  expect(proposeMapping(columns)).toEqual(FIELDS);
});

it.each([
  ['MAKER ', 'cartographer'],
  ['Creator(s)', 'cartographer'],
  ['Map-maker', 'cartographer'],
  ['dc:creator', 'cartographer'],
  ['Author / Surveyor', 'cartographer'],
  ['Year of publication', 'date'],
  ['purchaseDate', 'purchaseDate'],
  ['date_of_purchase', 'purchaseDate'],
  ['Date (bought)', 'purchaseDate'],
  ['PRICEPAID', 'price'],
  ['Paid (£)', 'price'],
  ['Price in EUR', 'price'],
  ['Prix d’achat', 'price'],
  ['Sheet size (h x w, cm)', 'sheetSize'],
  ['Blattgröße', 'sheetSize'],
  ['Uitgever', 'publisher'],
  ['Año', 'date'],
  ['Inv. #', 'inventoryNumber'],
  ['Price (sold)', 'unmapped'],
  ['Frame size', 'unmapped'],
  ['Date added', 'unmapped'],
])('maps the heading %j to %s', (heading, expectedTarget) => {
  expect(proposeTargets({ [heading]: '1' })).toEqual([expectedTarget]);
});

it.each([
  ['Format', '34 x 49 cm', 'imageSize'],
  ['Format', 'JPG', 'unmapped'],
  ['Width', '49.5', 'imageWidth'],
  ['Width', '7766', 'unmapped'],
  ['State', 'Very good', 'grade'],
  ['State', '2nd', 'editionStatement'],
  ['State', 'Virginia', 'unmapped'],
  ['Location', 'Drawer 3', 'physicalLocation'],
  ['Location', 'Brighton, Victoria', 'unmapped'],
])('maps %j with cells like %j to %s', (heading, sample, expectedTarget) => {
  expect(proposeTargets({ [heading]: sample })).toEqual([expectedTarget]);
});

it('gives a field to the column with the more specific heading', () => {
  expect(proposeTargets({ Price: '1', 'Price paid': '1' })).toEqual(['unmapped', 'price']);
});

it('prefers a column with values to an empty one', () => {
  expect(proposeTargets({ Date: '', Year: '1590' })).toEqual(['unmapped', 'date']);
});

it('does not offer the item ID for another column', () => {
  expect(listTargets({ cellIndex: 0, heading: 'ID', samples: ['1'] })).not.toContain('itemId');
});

it('unmaps the column that had a newly assigned field', () => {
  expect(assignTarget(['title', 'date'], 1, 'title')).toEqual(['unmapped', 'title']);
});

it('lets several columns be omitted', () => {
  expect(assignTarget(['omitted', 'date'], 1, 'omitted')).toEqual(['omitted', 'omitted']);
});

it.each(['Year', 'Pub. Date', 'Published'])(
  'reads a Date of recent days as the purchase date when %s dates the item',
  (heading) => {
    expect(proposeTargets({ Date: '12/03/2015', [heading]: '1676' })).toEqual([
      'purchaseDate',
      'date',
    ]);
  },
);

it('reads a Date of recent days as that of the item when no other column dates it', () => {
  expect(proposeTargets({ Date: '1985-03-12' })).toEqual(['date']);
});

it.each([
  ['Theatrum Orbis Terrarum', 'sourceAtlas'],
  ['Geographicus', 'seller'],
])('maps a Source of "%s" to %s', (sample, expectedTarget) => {
  expect(proposeTargets({ Source: sample })).toEqual([expectedTarget]);
});

it('maps MARC subfields', () => {
  expect(proposeTargets({ '100$a': 'Blaeu', '260 $c': '[1635?]' })).toEqual([
    'cartographer',
    'date',
  ]);
});
