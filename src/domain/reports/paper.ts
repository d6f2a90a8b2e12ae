import type { LengthUnit } from '@/domain/lengths/length';

/** In points (1/72 inch). Android accepts only integers. */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const US_LETTER: PaperSize = { width: 612, height: 792 };

/** In points. */
export const PAGE_MARGINS = { top: 42, right: 48, bottom: 48, left: 48 };

/** The app has no paper setting: a collector who measures in inches prints on US Letter. */
export function getPaperSize(lengthUnit: LengthUnit): PaperSize {
  return lengthUnit === 'in' ? US_LETTER : A4;
}
