import type { FeatureType } from './attributionTerms';

/** Inclusive. A null year leaves that end open. */
export interface Period {
  yearFrom: number | null;
  yearTo: number | null;
}

/** Compiled by a language model. The periods and makers are approximate, and shown as such. */
export const HISTORICAL_STYLES = {
  cartouche: [
    {
      id: 'banner',
      name: 'Banner or tablet',
      period: { yearFrom: null, yearTo: 1560 },
      description: 'The title sits on a ribbon or in a simple box.',
      makers: 'Münster',
    },
    {
      id: 'strapwork',
      name: 'Strapwork',
      period: { yearFrom: 1550, yearTo: 1620 },
      description: 'Bands like cut leather, pierced and curling at the ends.',
      makers: 'Ortelius, Mercator',
    },
    {
      id: 'auricular',
      name: 'Auricular',
      period: { yearFrom: 1620, yearTo: 1670 },
      description: 'Soft scrolls that melt into lobes, like the folds of an ear.',
      makers: 'Blaeu, Janssonius',
    },
    {
      id: 'baroque',
      name: 'Baroque',
      period: { yearFrom: 1630, yearTo: 1730 },
      description: 'Putti and allegorical figures crowd around the title.',
      makers: 'Visscher, de Wit, Homann',
    },
    {
      id: 'rococo',
      name: 'Rococo',
      period: { yearFrom: 1730, yearTo: 1780 },
      description: 'Light shells and scrolls, with no two sides alike.',
      makers: 'Bellin, Robert de Vaugondy',
    },
    {
      id: 'vignette',
      name: 'Landscape vignette',
      period: { yearFrom: 1760, yearTo: 1820 },
      description: 'The title is carved on a rock or a ruin in a small scene.',
      makers: 'Jefferys',
    },
    {
      id: 'neoclassical',
      name: 'Neoclassical',
      period: { yearFrom: 1770, yearTo: 1830 },
      description: 'A restrained oval, often hung with garlands.',
      makers: 'Faden, Cary',
    },
    {
      id: 'plainTitle',
      name: 'Plain title',
      period: { yearFrom: 1800, yearTo: null },
      description: 'Lettering alone, without a frame or figures.',
      makers: 'Arrowsmith',
    },
  ],
  borderOrnament: [
    {
      id: 'windHeads',
      name: 'Wind heads',
      period: { yearFrom: null, yearTo: 1570 },
      description: 'Faces blow from the margins, above all on world maps after Ptolemy.',
      makers: null,
    },
    {
      id: 'molding',
      name: 'Ornamental molding',
      period: { yearFrom: 1570, yearTo: 1620 },
      description: 'A patterned band, like a carved picture frame.',
      makers: 'Ortelius, Saxton',
    },
    {
      id: 'allegorical',
      name: 'Allegorical surround',
      period: { yearFrom: 1590, yearTo: 1720 },
      description: 'Scenes of the elements or the seasons fill the corners.',
      makers: null,
    },
    {
      id: 'paneled',
      name: 'Paneled (carte à figures)',
      period: { yearFrom: 1600, yearTo: 1670 },
      description: 'Costumed figures and town views line the edges in panels.',
      makers: 'Blaeu, Speed',
    },
    {
      id: 'pianoKey',
      name: 'Piano key',
      period: { yearFrom: 1810, yearTo: 1870 },
      description: 'A band of short, close bars, common in British atlases.',
      makers: null,
    },
    {
      id: 'foliate',
      name: 'Foliate with vignettes',
      period: { yearFrom: 1840, yearTo: 1880 },
      description: 'Leaves and tendrils wind around small views.',
      makers: 'Tallis, Levasseur, Colton',
    },
  ],
  printingStyle: [
    {
      id: 'woodcut',
      name: 'Woodcut',
      period: { yearFrom: null, yearTo: 1600 },
      description: 'Thick, sturdy lines and no plate mark. Seldom used later.',
      makers: null,
    },
    {
      id: 'etching',
      name: 'Etching',
      period: { yearFrom: 1500, yearTo: 1900 },
      description: 'Lines wander as freely as a pen’s, and end bluntly.',
      makers: null,
    },
    {
      id: 'copperEngraving',
      name: 'Copper engraving',
      period: { yearFrom: 1550, yearTo: 1820 },
      description: 'Lines taper to a point, inside a plate mark. Also found earlier and later.',
      makers: null,
    },
    {
      id: 'woodEngraving',
      name: 'Wood engraving',
      period: { yearFrom: 1800, yearTo: 1900 },
      description: 'Fine lines printed in relief, often on a page of type.',
      makers: null,
    },
    {
      id: 'lithography',
      name: 'Lithography',
      period: { yearFrom: 1820, yearTo: null },
      description: 'The ink lies flat on the paper, and there is no plate mark.',
      makers: null,
    },
    {
      id: 'steelEngraving',
      name: 'Steel engraving',
      period: { yearFrom: 1825, yearTo: null },
      description: 'Hair-thin lines, laid very close together.',
      makers: null,
    },
    {
      id: 'chromolithography',
      name: 'Chromolithography',
      period: { yearFrom: 1850, yearTo: null },
      description: 'The color is printed, one layer over another.',
      makers: null,
    },
    {
      id: 'offset',
      name: 'Offset or photomechanical',
      period: { yearFrom: 1900, yearTo: null },
      description: 'A lens shows a screen of dots, which points to a reproduction.',
      makers: null,
    },
  ],
} as const;

export type HistoricalStyle = (typeof HISTORICAL_STYLES)[FeatureType][number];
