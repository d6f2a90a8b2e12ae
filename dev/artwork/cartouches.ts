import {
  drawBand,
  drawLine,
  drawShape,
  drawText,
  formatEllipse,
  getCyclic,
  GOLD,
  GREEN,
  INK,
  mirrorMarkup,
  ORANGE,
  PAPER,
  type Point,
  RED,
  repeatMarkup,
  transformMarkup,
} from './svg';

export interface CartoucheOptions {
  center: Point;
  scale: number;
  /** The title, one entry for each line. The first line is set largest. */
  lines: string[];
  colors: [primary: string, secondary: string];
}

function drawTitle([heading = '', ...lines]: string[], width: number): string {
  const headingSize = Math.min(46, (width / heading.length) * 1.42);
  const top = headingSize * 0.3 - lines.length * 13;
  return (
    drawText(heading, [0, top], headingSize, 1.5) +
    lines.map((line, index) => drawText(line, [0, top + 28 + index * 25], 21, 0.5)).join('')
  );
}

/** Draws an acanthus leaf that grows to the right and ends in a volute. */
export function drawScroll(color: string, leafColor: string): string {
  return (
    drawShape(
      'M4 2Q10 22 28 18Q24 12 28 12Q40 30 58 20Q50 16 54 13Q74 22 86 4Q76 6 76 1Q96-4 96-26Q88-18 80-22Z',
      leafColor,
    ) +
    drawShape(
      'M0 0C26 14 78 14 82-22C84-52 42-58 38-30C36-14 58-10 61-24C62-32 53-34 51-28C50-42 71-40 69-22C64-2 30-4 0 0Z',
      color,
    ) +
    drawLine('M22 3C50 7 76 0 76-24C75-44 50-48 44-32', PAPER, 1.6, 'opacity=".6"') +
    drawLine('M14 7l6 8M36 10l9 10M42 10l6 7M60 7l11 5M66 3l6 3M80-8l9-7', INK, 0.7)
  );
}

function drawFruit(origin: Point): string {
  const leaves = repeatMarkup(7, (index) =>
    transformMarkup(drawShape('M0 0Q16-11 32 0Q16 11 0 0H26', GREEN, 0.9), [0, 0], 1, index * 51),
  );
  const fruit = repeatMarkup(5, (index) =>
    transformMarkup(
      drawShape(
        `${formatEllipse([10, 0], 8)}M13-4q3 4 0 8`,
        getCyclic([RED, GOLD, ORANGE], index),
        0.9,
      ),
      [0, 0],
      1,
      index * 72,
    ),
  );
  return transformMarkup(leaves + fruit, origin, 0.85);
}

function drawShell(color: string): string {
  return repeatMarkup(9, (index) =>
    transformMarkup(
      drawShape('M0 0L-8-44Q0-57 8-44ZM0-18V-42', index % 2 ? PAPER : color),
      [0, 0],
      1,
      index * 20 - 80,
    ),
  );
}

/** Draws a 16th-century tablet of pierced and curled bands. */
export function drawStrapworkCartouche(
  { center, scale, lines, colors }: CartoucheOptions,
  halfWidth = 150,
): string {
  const [primary, secondary] = colors;
  const halfHeight = 20 + lines.length * 14;
  const strap = `M0-54H22Q26-30 50-30H${halfWidth - 70}q14 0 14-16h26q0 18 20 18h38v26q0 12 20 12V${halfHeight - 16}q20 0 30 16H0`;
  const roll =
    drawShape('M-8-16H8V14H-8Z', secondary) +
    drawShape('M1-16H8V14H1Z', 'url(#hatching)', 0) +
    drawShape(`${formatEllipse([0, -16], 8, 6)}m5 0a3 2 0 1 1 3 2`, GOLD);
  const quadrant = [
    drawShape(strap, primary, 0) +
      drawLine(strap, 'url(#hatching)', 13) +
      drawBand(strap.replace(/H0$/, ''), GOLD, 3),
    repeatMarkup((halfWidth - 60) / 26, (index) =>
      drawShape(formatEllipse([34 + index * 26, -18], 4), PAPER),
    ),
    transformMarkup(drawScroll(secondary, GREEN), [24, -42], 0.6),
    transformMarkup(roll, [halfWidth - 43, -34]),
    transformMarkup(roll, [halfWidth + 36, halfHeight - 18], 0.9, 90),
    transformMarkup(drawScroll(secondary, GOLD), [halfWidth - 4, 6], 0.72, -14),
  ].join('');
  const half = mirrorMarkup(transformMarkup(quadrant, [0, -halfHeight]));
  const top = half + transformMarkup(drawShell(GOLD), [0, -halfHeight - 14], 0.6);
  const panel = `M${-halfWidth} ${-halfHeight}H${halfWidth}V${halfHeight}H${-halfWidth}Z`;
  const tablet =
    drawShape(panel, PAPER) + drawBand(panel, secondary, 13) + drawBand(panel, GOLD, 4);
  return transformMarkup(
    `${top}<g transform="scale(1 -1)">${top}</g>${tablet}${drawTitle(lines, halfWidth * 1.9)}`,
    center,
    scale,
  );
}

/** Draws a 17th-century oval of lobed scrolls, with a shell above and fruit below. */
export function drawScrollCartouche({ center, scale, lines, colors }: CartoucheOptions): string {
  const [primary, secondary] = colors;
  const lobes =
    'M0-122C30-146 64-112 84-112C130-128 160-84 152-56C190-36 186 24 158 44C164 92 118 114 86 108C60 136 26 124 0 150';
  const half = [
    transformMarkup(drawShape(lobes, 'url(#hatching)', 0), [0, 6], 1.07),
    drawShape(lobes, primary) + drawBand(lobes, GOLD, 5),
    drawBand('M168 30C204 70 160 96 186 130S170 160 182 176', primary, 5),
    transformMarkup(drawScroll(secondary, GOLD), [22, -112], 1.05, 8),
    transformMarkup(drawScroll(GOLD, GREEN), [112, -82], 0.95, 52),
    transformMarkup(drawScroll(secondary, GOLD), [152, -6], 0.95, 108),
    transformMarkup(drawScroll(GOLD, secondary), [96, 92], 0.9, 160),
    drawFruit([146, -104]) + drawFruit([122, 124]) + drawFruit([88, 146]),
  ].join('');
  const panel = formatEllipse([0, 0], 134, 96);
  const layers = [
    mirrorMarkup(half) + transformMarkup(drawShell(primary), [0, -108], 1.2) + drawFruit([0, 160]),
    drawShape(panel, PAPER) + drawLine(panel, 'url(#hatching)', 24) + drawBand(panel, GOLD, 9),
    drawLine(panel, INK, 3, 'stroke-dasharray="0 9" stroke-linecap="round"'),
    drawTitle(lines, 180),
  ];
  return transformMarkup(layers.join(''), center, scale);
}

/** Draws a neoclassical oval in a laurel wreath. */
export function drawWreathCartouche({ center, scale, lines, colors }: CartoucheOptions): string {
  const [primary, secondary] = colors;
  const sprig =
    drawShape('M0 0Q8-18 28-13Q18 1 0 0Q8 18 28 13Q18-1 0 0', primary, 0.9) +
    drawShape(formatEllipse([21, 0], 3), secondary, 0.7);
  const branch = repeatMarkup(22, (index) => {
    const radians = (index * Math.PI) / 22.5;
    const degrees = (Math.atan2(-116 * Math.sin(radians), 164 * Math.cos(radians)) * 180) / Math.PI;
    return transformMarkup(sprig, [164 * Math.sin(radians), 116 * Math.cos(radians)], 1, degrees);
  });
  const ribbon = drawBand('M0 116C44 86 52 138 0 116C20 150 44 128 70 148', secondary, 6);
  const panel = formatEllipse([0, 0], 146, 98);
  return transformMarkup(
    drawShape(panel, PAPER) +
      drawBand(panel, GOLD, 4) +
      mirrorMarkup(branch + ribbon) +
      drawTitle(lines, 260),
    center,
    scale,
  );
}
