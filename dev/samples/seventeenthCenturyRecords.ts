import {
  createAcquisition,
  createGradeEntry,
  createMoney,
  createPhoto,
  createSampleRecord,
} from './sampleBuilders';
import { createCitationLink, KOEMAN_CITATION } from './sampleCitations';

export const ARCTIC_RECORD = createSampleRecord({
  item: {
    id: 'sample-arctic',
    createdAt: '2026-05-23T10:00:00.000Z',
    title: 'Polus Arcticus',
    dateKind: 'year',
    yearFrom: 1640,
    dateQualifier: 'circa',
    itemType: 'Map',
    depictedRegion: 'Arctic',
    cartographer: 'Henricus Hondius',
    publisher: 'Johannes Janssonius',
    attributionConfidence: 'Probable',
    editionStatement: 'Second state',
    legendLanguages: ['Latin'],
    projection: 'Azimuthal equidistant',
    printingTechnique: 'Copper engraving',
    coloring: 'Heightened with gold',
    publicationPlace: 'Amsterdam',
    imageHeightMm: 410,
    imageWidthMm: 542,
    sheetHeightMm: 444,
    sheetWidthMm: 576,
    inventoryNumber: 'M-006',
    physicalLocation: 'Plan chest, drawer 2',
  },
  photos: [createPhoto('arctic', 'front')],
  provenanceEntries: [
    createAcquisition('Auction, Copenhagen, lot 31', '12 May 2026', createMoney(1650, 'EUR')),
  ],
});

export const EAST_INDIES_RECORD = createSampleRecord({
  item: {
    id: 'sample-east-indies',
    createdAt: '2026-04-25T10:00:00.000Z',
    title: 'Insulae Indiae Orientalis',
    dateKind: 'year',
    yearFrom: 1606,
    itemType: 'Sea chart',
    depictedRegion: 'Southeast Asia',
    cartographer: 'Jodocus Hondius',
    publisher: 'Jodocus Hondius',
    attributionConfidence: 'Confirmed',
    legendLanguages: ['Latin', 'Portuguese'],
    projection: 'Mercator',
    printingTechnique: 'Copper engraving',
    coloring: 'Original full color',
    publicationPlace: 'Amsterdam',
    valuation: { ...createMoney(1100, 'GBP'), date: 'April 2026' },
    imageHeightMm: 358,
    imageWidthMm: 474,
    sheetHeightMm: 388,
    sheetWidthMm: 503,
    inventoryNumber: 'M-005',
    physicalLocation: 'Plan chest, drawer 2',
  },
  gradeHistory: [
    createGradeEntry('2026-04-25T11:00:00.000Z', [
      'lightToning',
      'marginalTear',
      'foldReinforcement',
      'laidDown',
    ]),
  ],
  photos: [createPhoto('east-indies', 'front')],
  condition: {
    paperNotes: 'Laid on thin card. The green has weakened the paper.',
    unscoredDefects: ['pigmentBurn'],
  },
  provenanceEntries: [
    createAcquisition('Estate sale, Norfolk', 'October 2015', createMoney(780, 'GBP')),
  ],
  citationLinks: [createCitationLink(KOEMAN_CITATION)],
});

export const AFRICA_RECORD = createSampleRecord({
  item: {
    id: 'sample-africa',
    createdAt: '2026-03-14T10:00:00.000Z',
    title: 'Africae nova descriptio',
    dateKind: 'year',
    yearFrom: 1635,
    itemType: 'Map',
    depictedRegion: 'Africa',
    cartographer: 'Willem Blaeu',
    publisher: 'Willem Blaeu',
    attributionConfidence: 'Confirmed',
    editionStatement: 'Third state',
    legendLanguages: ['Latin'],
    printingTechnique: 'Copper engraving',
    coloring: 'Original full color',
    publicationPlace: 'Amsterdam',
    sourceAtlas: 'Atlas Novus',
    valuation: { ...createMoney(3900, 'EUR'), date: 'March 2026' },
    imageHeightMm: 416,
    imageWidthMm: 552,
    sheetHeightMm: 454,
    sheetWidthMm: 588,
    inventoryNumber: 'M-003',
    physicalLocation: 'Plan chest, drawer 2',
  },
  gradeHistory: [createGradeEntry('2026-03-14T11:00:00.000Z', ['lightToning', 'minorFoxing'])],
  photos: [createPhoto('africa', 'front')],
  provenanceEntries: [createAcquisition('Print shop, Utrecht', '2012', createMoney(2950, 'EUR'))],
  citationLinks: [createCitationLink(KOEMAN_CITATION)],
});

/** The least that a record can hold: no photo, grade or date besides its era. */
export const ZUIDERZEE_RECORD = createSampleRecord({
  item: {
    id: 'sample-zuiderzee',
    createdAt: '2026-04-04T10:00:00.000Z',
    title: 'Chart of the Zuiderzee',
    century: 17,
    unsigned: true,
  },
  remarks: 'Found folded in a pilot book; still to be photographed.',
});
