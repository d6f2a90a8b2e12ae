export const SCORED_DEFECT_KEYS = [
  'lightToning',
  'minorFoxing',
  'trimmedMargin',
  'heavyFoxing',
  'marginalTear',
  'stain',
  'foldReinforcement',
  'tearIntoImage',
  'lossInImage',
  'laidDown',
  'heavyRestoration',
] as const;
export type ScoredDefectKey = (typeof SCORED_DEFECT_KEYS)[number];

/** Defects that are recorded and can tag a photo, but add no points. */
export const UNSCORED_DEFECT_KEYS = [
  'offsetting',
  'crease',
  'surfaceSoiling',
  'centerfoldSplit',
  'wormholes',
  'tapeOrMatBurn',
  'pigmentBurn',
  'mold',
] as const;
export type UnscoredDefectKey = (typeof UNSCORED_DEFECT_KEYS)[number];

export const DEFECT_KEYS = [...SCORED_DEFECT_KEYS, ...UNSCORED_DEFECT_KEYS] as const;
export type DefectKey = (typeof DEFECT_KEYS)[number];

export const DEFECT_LABELS: Record<DefectKey, string> = {
  lightToning: 'Light toning',
  minorFoxing: 'Minor foxing',
  trimmedMargin: 'Trimmed margin',
  heavyFoxing: 'Heavy foxing',
  marginalTear: 'Marginal tear',
  stain: 'Stain',
  foldReinforcement: 'Old fold reinforcement',
  tearIntoImage: 'Tear into the image',
  lossInImage: 'Loss in the image',
  laidDown: 'Laid-down sheet',
  heavyRestoration: 'Heavy restoration',
  offsetting: 'Offsetting',
  crease: 'Crease',
  surfaceSoiling: 'Surface soiling',
  centerfoldSplit: 'Centerfold split',
  wormholes: 'Wormholes',
  tapeOrMatBurn: 'Tape or mat burn',
  pigmentBurn: 'Pigment burn',
  mold: 'Mold',
};

/** Returns the labels of `defectKeys` as one phrase: "Loss in the image, stain". */
export function formatDefectList(defectKeys: readonly DefectKey[]): string {
  return defectKeys
    .map((key, index) => (index === 0 ? DEFECT_LABELS[key] : DEFECT_LABELS[key].toLowerCase()))
    .join(', ');
}

export function isScoredDefect(key: DefectKey): key is ScoredDefectKey {
  return SCORED_DEFECT_KEYS.some((scoredKey) => scoredKey === key);
}
