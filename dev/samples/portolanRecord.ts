import {
  createAcquisition,
  createFormerOwner,
  createGradeEntry,
  createMoney,
  createPhoto,
  createSampleRecord,
} from './sampleBuilders';

export const PORTOLAN_RECORD = createSampleRecord({
  item: {
    id: 'sample-portolan',
    createdAt: '2026-08-22T10:00:00.000Z',
    title: 'Portolan chart of the Mediterranean Sea',
    dateKind: 'range',
    yearFrom: 1621,
    yearTo: 1665,
    itemType: 'Sea chart',
    depictedRegion: 'Mediterranean Sea',
    sheetInfo: 'One vellum skin, neck to the west',
    publisher: 'Not stated',
    unsigned: true,
    attributionConfidence: 'Tentative',
    legendLanguages: ['Italian', 'Spanish'],
    projection: 'Plane chart',
    printingTechnique: 'Manuscript',
    coloring: 'Heightened with gold',
    valuation: { ...createMoney(24000, 'EUR'), date: 'August 2026' },
    sheetHeightMm: 545,
    sheetWidthMm: 715,
    inventoryNumber: 'M-010',
    physicalLocation: 'Flat box 1',
  },
  condition: {
    paperNotes:
      'Vellum, supple and slightly cockled at the neck. The inks are strong. The lower right corner is lost, with the end of the scale.',
    unscoredDefects: ['surfaceSoiling'],
  },
  gradeHistory: [
    createGradeEntry('2026-08-22T11:00:00.000Z', [
      'lightToning',
      'stain',
      'lossInImage',
      'laidDown',
    ]),
    createGradeEntry('2026-09-10T15:00:00.000Z', ['lightToning', 'stain', 'lossInImage']),
  ],
  attributionNotes: 'The compass roses and town views suggest a workshop in Messina or Marseille.',
  photos: [
    createPhoto('portolan', 'front'),
    createPhoto('portolan-back', 'back', { caption: 'Ink title and shelf label' }),
    createPhoto('portolan-loss', 'defect', {
      caption: 'Lower right corner lost',
      defectTag: 'lossInImage',
      location: { side: 'front', x: 0.93, y: 0.89 },
    }),
    createPhoto('portolan-stain', 'defect', {
      caption: 'Tide line at the top edge',
      defectTag: 'stain',
      location: { side: 'front', x: 0.81, y: 0.11 },
    }),
    createPhoto('portolan-toning', 'defect', {
      caption: 'Toned patch at lower left',
      defectTag: 'lightToning',
      location: { side: 'front', x: 0.25, y: 0.85 },
    }),
  ],
  conservationEntries: [
    { date: 'c. 1920', work: 'Laid on linen', conservator: null },
    { date: '28 August 2026', work: 'Backing removed', conservator: 'Parchment studio, Leiden' },
    {
      date: '8 September 2026',
      work: 'Surface cleaned and flattened',
      conservator: 'Parchment studio, Leiden',
    },
  ],
  provenanceEntries: [
    createFormerOwner('Family archive, Genoa', 'before 1900', 'Shelf label “MS. 47” on the back'),
    createAcquisition('Auction, Milan, lot 17', '22 October 2024', createMoney(18500, 'EUR')),
  ],
});
