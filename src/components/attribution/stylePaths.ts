import type { HistoricalStyle } from '@/domain/attribution/historicalStyles';

/** In painting order. */
export const LAYERS = ['tint', 'paper', 'color', 'ink', 'line'] as const;
export type Layer = (typeof LAYERS)[number];

/** "twofold" mirrors each path left to right, and "fourfold" also top to bottom. */
export type Symmetry = 'none' | 'twofold' | 'fourfold';

type StylePaths = { symmetry: Symmetry } & Partial<Record<Layer, string>>;

function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Joins the paths that `drawShape` returns for each offset from `start` to `end`, inclusive. */
function drawSeries(
  start: number,
  end: number,
  step: number,
  drawShape: (offset: number) => string,
): string {
  let path = '';
  for (let offset = start; offset <= end; offset += step) path += drawShape(offset);
  return path;
}

const LETTERING = 'M-10-6h20M-15 0h30M-10 6h20';
const FRAME = 'M-42-31h84v62h-84z';
const ISLAND =
  'M-30 4q-4-14 10-15 4-13 17-8 9-7 15 3 16-2 14 11 9 9-4 14-2 13-17 8-10 8-17-3-15 3-18-10z';

/** A schematic drawing of each style, in a box of 100 by 78 whose origin is its center. */
export const STYLE_PATHS: Record<HistoricalStyle['id'], StylePaths> = {
  banner: {
    symmetry: 'twofold',
    tint: 'M24-3Q34-2 44 2L38 9 43 18Q33 14 24 14z',
    paper: 'M-32-9Q0-19 32-9V9Q0-1-32 9z',
    ink: 'M32 9l-8 5V7z',
    line: 'M0-8q12 0 23 3M0-3q8 0 15 1.4',
  },
  strapwork: {
    symmetry: 'fourfold',
    tint: 'M-7 19v11H7V19zM29-6h13V6H29zM-29-19h58v38h-58zM13 19c0 15 18 15 18 7 0-5-7-5-7-1-3 1-6-2-6-6zM29 10c14 0 15 13 8 13-4 0-4-5-1-5 0-3-4-4-7-4z',
    paper: 'M-24-14h48v28h-48z' + drawEllipse(0, 25, 2) + drawEllipse(36, 0, 2),
    line: LETTERING,
  },
  auricular: {
    symmetry: 'twofold',
    tint: 'M-.3-26C5-35 15-31 14-23 22-31 33-26 29-17 41-20 44-6 34-3 44 4 38 17 29 14 33 25 20 30 14 22 12 30 4 28-.3 33',
    paper: drawEllipse(0, 0, 23, 16),
    line:
      'M14-23c-1 4-7 3-5-1M29-17c-3 4-8 0-4-3M34-3c-5 1-6-5-2-6M29 14c-4-2-1-8 3-5M14 22c-2-4 4-6 5-2' +
      LETTERING,
  },
  baroque: {
    symmetry: 'twofold',
    tint: 'M35-6c2-8 7-10 11-10 0 7-3 13-10 15zM-42 21h84v3h-3v6h-78v-6h-3zM-7-17H7l3-10-6 4-4-7-4 7-6-4z',
    paper:
      'M-20-17Q0-7 20-17 17 0 21 19 10 16 0 25-10 16-21 19-17 0-20-17zM28-8l-7-8-2 3 8 10c-2 5-2 9 0 12l-2 12h4l3-10 4 4-1 6h4l1-8-4-6c1-6 0-12-2-15z' +
      drawEllipse(31, -13, 4.5),
    line: 'M0-4h10M0 2h13M0 8h8M27-15q3 1 4-2 1 3 4 2',
  },
  rococo: {
    symmetry: 'none',
    tint: 'M8-18q-1-10 6-10 4-7 9-2 7-4 9 3 8 0 6 7 7 4 1 9 2 7-14 10zM-20 6c-12-2-18 6-22 14 5-2 8-2 10-1-3 3-3 7-2 11 3-5 7-6 10-5 3 6 12 7 20 4l4-9z',
    paper:
      'M-20-14C-14-26 2-16 10-20 26-24 32-8 24 2 32 16 14 24 2 20-8 28-26 20-22 8-32 2-30-12-20-14z',
    line:
      'M15-21l-1-7M20-20l3-10M24-17l8-10M26-13l12-7M27-8l12-3M-20-14c-8-10-20-2-15 4 3 3 6-1 3-3M24 2c12 4 14 18 5 20-5 0-5-6-1-6M-23 13l-9 6M-19 19l-5 6' +
      LETTERING,
  },
  vignette: {
    symmetry: 'none',
    tint: 'M-40 24l4-11 9-3v14z',
    paper: 'M-30 24l2-26 8-12 26-3 12 9 4 32z',
    color: 'M20-14c-9-2-6-12 0-11 1-9 13-9 15-3 9-1 11 9 5 12 2 8-8 10-11 6-4 3-9 1-9-4z',
    ink: 'M27 24q3-18 1-40h2q1 24 4 40z',
    line: 'M-43 24h86M-36 28h20m8 0h26m6 0h14M40 24l-3-6m3 6v-8m0 8 3-6M-15-3h20M-20 3h30M-15 9h20M6-17l-3 6 3 3',
  },
  neoclassical: {
    symmetry: 'twofold',
    tint: drawEllipse(0, 5, 30, 22),
    paper: drawEllipse(0, 5, 26, 18),
    color:
      'M0-26q18 16 37 2-19 6-37-2z' + drawSeries(-23, 9, 8, (y) => `M37 ${y}q6 6 0 9-6-3 0-9z`),
    line: 'M0-26c9-11 14 2 0 0M0-1h10M0 5h15M0 11h10' + drawEllipse(37, -25, 2),
  },
  plainTitle: {
    symmetry: 'none',
    ink: 'M-28-18h3l7 17-1 3zM-11-18h3V2h-3zM4-19l9 21h-3L3-16zM18-18h3V2h-3zM-22 11q22-2.5 44 0-22 2.5-44 0z',
    line: 'M-30-18h2V2m-2 0h4M-19 2l8-20h5M-13 2h7M-4 2l8-21M-6 2h5M-1-5h9M8 2h6M16 2h7M16-18h6c10 0 10 11-1 11M-16 18h32M-9 23H9',
  },
  windHeads: {
    symmetry: 'twofold',
    tint: drawEllipse(36, -24, 8) + drawEllipse(36, 24, 8),
    paper: drawEllipse(0, 0, 25, 17) + drawEllipse(33, -20, 1.3) + drawEllipse(33, 26, 1.3),
    line: 'M0-17v34M0 0h25M0-9h21M0 9h21M0-17c18 6 18 28 0 34M26-22l-12 2m12 1-7 4m10-1-4 5M26 25l-13-3m13 0-8-5m10 0-4-5M31-26h2m4 0h2M31 21h2m4 0h2M38-22q2 2 0 4M38 24q2 2 0 4',
  },
  molding: {
    symmetry: 'fourfold',
    tint: FRAME,
    paper:
      'M-31-20h62v40h-62z' +
      drawSeries(0, 27, 9, (x) => drawEllipse(x, 25.5, 3.4, 2.4)) +
      drawSeries(0, 18, 9, (y) => drawEllipse(36.5, y, 2.4, 3.4)),
    ink: 'M36.5 22.5l3 3-3 3-3-3z',
    line: 'M0 17h28V0',
  },
  allegorical: {
    symmetry: 'fourfold',
    tint: FRAME,
    paper:
      drawEllipse(18, 0, 18) +
      drawEllipse(0, 22, 3.5) +
      'M24 28c-6 0-5-7 0-6 0-5 7-6 8-2 3-7 11-2 6 3 4 4-1 5-3 5z',
    line: 'M0 0h36M18 0v18M18 18Q8 12 8 0M18 18Q28 12 28 0M3 10q15-4 30 0M5 22h4M4 26l2 2M4 18l1-1M0 27v2M0 17v-4',
  },
  paneled: {
    symmetry: 'twofold',
    tint: FRAME,
    paper: 'M-28-17h56v48h-56z' + drawSeries(0, 32, 16, (x) => drawEllipse(x, -24, 7, 4.5)),
    color: 'M0-8q9-3 11 4 11 1 7 10-8 3-9 10-4 9-9 8z',
    ink:
      drawSeries(-13, 19, 16, (y) => `${drawEllipse(35, y, 1.6)}M34 ${y + 2}h2l3 8h-8z`) +
      drawSeries(0, 32, 16, (x) => `M${x - 4}-22v-2h3l1-4 1 4h3v2z`),
    line: drawSeries(-17, 15, 16, (y) => `M28 ${y}h14`),
  },
  pianoKey: {
    symmetry: 'fourfold',
    paper: FRAME,
    ink:
      drawSeries(-1, 31, 4, (x) => `M${x} 23h2v8h-2z`) +
      drawSeries(-1, 19, 4, (y) => `M34 ${y}h8v2h-8z`) +
      drawEllipse(38, 27, 2),
    line: 'M0 23h42M34 0v31M0 20h31V0',
  },
  foliate: {
    symmetry: 'fourfold',
    paper: drawEllipse(33, 23, 11, 9),
    color:
      'M2 27q2-9 10-8-2 7-10 8zM10 27q8-1 11 7-9 0-11-7zM38 2q-9 1-9 9 8-1 9-9zM39 6q7 0 8 8-7 0-8-8z' +
      drawEllipse(33, 23, 8, 6),
    line: 'M0 26q6 4 11 1t11-2M37 0q4 7 0 14M14 26c3-7 8-3 4-2',
  },
  woodcut: {
    symmetry: 'none',
    ink:
      drawSeries(-40, 14, 27, (x) => `M${x}-2l11-23 4-1 12 24h-7l-7-18-9 18z`) +
      drawSeries(
        6,
        24,
        9,
        (y) => `M-40 ${y}${'l10 3 10-3'.repeat(4)}v3.5${'l-10 3-10-3'.repeat(4)}z`,
      ),
  },
  etching: {
    symmetry: 'none',
    line:
      'M-40 12q10-26 20-17t16 3M-12 14Q8 2 40 12M18 8q3-9 0-17m4 17q-2-9 2-17M14-8c-12 2-12-10-4-10-4-10 10-13 12-6 8-8 17 3 10 7 9 6-3 14-8 7-2 5-9 5-8-2M-36-20q5-6 10-2 6-6 12 1' +
      drawSeries(-28, -12, 4, (x) => `M${x} 0q-1 6-5 10`) +
      drawSeries(18, 28, 5, (y) => `M${y - 58} ${y}q8-4 16-1t17 0 17 0 18-1`),
  },
  copperEngraving: {
    symmetry: 'none',
    tint: FRAME,
    paper: 'M-39-28h80v58h-80z',
    ink: drawSeries(-16, 20, 6, (y) => `M-31 ${y}c22-14 42 10 64-3-22 17-42-7-64 3z`),
  },
  woodEngraving: {
    symmetry: 'none',
    paper: 'M-40-28H6V12h-46z',
    ink: 'M-40 12V4l13-18 9 12 8-7L6 6v6z',
    line:
      drawSeries(-25, 5, 2.5, (y) => `M-40 ${y}H6`) +
      drawSeries(-27, 13, 6.5, (y) => `M12 ${y}h8m3 0h5m3 0h9`) +
      drawSeries(19, 26, 6.5, (y) => `M-40 ${y}h14m3 0h8m3 0h17m3 0h11m3 0h18`),
  },
  lithography: {
    symmetry: 'none',
    tint: ISLAND,
    line: 'M-16 2q8-8 15-3t17-5M-1-1q3 8-2 14M-40 26h18m40 0h22M-40-26h14m46 0h20',
  },
  steelEngraving: {
    symmetry: 'none',
    paper: FRAME,
    line:
      drawSeries(-26, 26, 2, (y) => `M-37 ${y}h74`) +
      drawSeries(-36, 36, 3, (x) => `M0-16L${x} 26`),
  },
  chromolithography: {
    symmetry: 'none',
    tint: drawEllipse(-13, -7, 21),
    color: drawEllipse(13, -7, 21),
    ink: drawSeries(2, 28, 3.5, (y) => `M-20 ${y}h40v1.6h-40z`),
  },
  offset: {
    symmetry: 'none',
    tint: 'M16 13l24 16-4 6-24-16z' + drawEllipse(-8, -3, 29),
    paper: drawEllipse(-8, -3, 26),
    ink: drawSeries(-18, 12, 6, (y) =>
      drawSeries(-23, 7, 6, (x) => drawEllipse(x, y, (x + y + 60) / 30)),
    ),
  },
};
