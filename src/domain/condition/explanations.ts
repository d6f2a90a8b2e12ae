import type { DefectKey } from './defects';
import type { Grade } from './grades';

export const DEFECT_EXPLANATIONS: Record<DefectKey, string> = {
  lightToning: 'A slight, even yellowing of the paper.',
  minorFoxing: 'A few small rust-brown spots.',
  trimmedMargin: 'A margin cut close to the printed border.',
  heavyFoxing: 'Many or dark spots that distract the eye.',
  marginalTear: 'A tear that stops short of the image.',
  stain: 'A mark left by water, ink, oil or glue.',
  foldReinforcement: 'A strip pasted behind a weakened fold.',
  tearIntoImage: 'A tear that crosses the printed border.',
  lossInImage: 'Part of the printed area is missing.',
  laidDown: 'The sheet is pasted to board, linen or paper.',
  heavyRestoration: 'Large areas are filled, redrawn or bleached.',
  offsetting: 'A mirror image from the facing half or page.',
  crease: 'A fold that the maker did not intend.',
  surfaceSoiling: 'Dust or finger marks on the surface.',
  centerfoldSplit: 'The paper has parted along the center fold.',
  wormholes: 'Small holes or tracks eaten by insects.',
  tapeOrMatBurn: 'Brown marks from tape or an acidic mat.',
  pigmentBurn: 'Paper browned or cracked by old green color.',
  mold: 'Fuzzy or colored patches caused by damp.',
};

export const GRADE_EXPLANATIONS: Record<Grade, string> = {
  Mint: 'As it left the press, with no sign of age or use.',
  Fine: 'Fresh and whole, with only the slightest flaws.',
  VeryGood: 'Light signs of age that leave the image intact.',
  Good: 'Sound, with defects that are plain to see.',
  Fair: 'Worn, with several defects that affect the image.',
  Poor: 'Badly damaged; kept for study or for its rarity.',
};
