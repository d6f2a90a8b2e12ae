import {
  BLUE,
  BROWN,
  clipMarkup,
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
  offsetPoint,
  ORANGE,
  PAPER,
  type Point,
  RED,
  repeatMarkup,
  transformMarkup,
} from './svg';

const ORIGIN: Point = [0, 0];

const WAVES = repeatMarkup(4, (row) =>
  drawLine(
    `M${-100 + row * 17} ${row * 6 - 1}${'q7 -8 12 -2t10 2'.repeat(9 - row * 1.4)}`,
    '#2c4450',
    1.3 - row * 0.2,
  ),
);

export function drawCompassRose(center: Point, radius: number): string {
  function drawPoints(
    count: number,
    startDegrees: number,
    length: number,
    colors: string[],
  ): string {
    return repeatMarkup(count, (index) => {
      const halves =
        drawShape(`M0 0L-12-30L0 ${-length}Z`, getCyclic(colors, index)) +
        drawShape(`M0 0L12-30L0 ${-length}Z`, count === 4 ? GOLD : PAPER);
      return transformMarkup(halves, ORIGIN, 1, startDegrees + (index * 360) / count);
    });
  }
  const ring = formatEllipse(ORIGIN, 82);
  const layers = [
    drawShape(ring, PAPER) + drawBand(ring, RED, 15) + drawBand(ring, GOLD, 5),
    drawLine(ring, INK, 5, 'stroke-dasharray="1.5 6.55"'),
    drawPoints(16, 11.25, 62, [INK]) + drawPoints(8, 22.5, 76, [GREEN]),
    drawPoints(4, 45, 92, [RED]) + drawPoints(4, 0, 106, [BLUE]),
    drawShape(formatEllipse(ORIGIN, 15), PAPER) + drawShape(formatEllipse(ORIGIN, 8), RED),
    mirrorMarkup(drawShape('M2-106C4-134 28-134 21-115C16-124 9-118 8-106Z', BLUE)),
    drawShape('M0-148C14-130 4-120 3-106H-3C-4-120-14-130 0-148M-11-109H11V-103H-11Z', RED),
  ];
  return transformMarkup(layers.join(''), center, radius / 100);
}

/** Draws 32 rhumb lines from each of `centers`, in the customary black, red and green. */
export function drawRhumbLines(...centers: Point[]): string {
  const lines = centers.map((center) =>
    repeatMarkup(32, (index) =>
      drawLine(
        `M${center}L${offsetPoint(center, index * 11.25, 1800)}`,
        getCyclic([INK, RED, '#3d7046', RED], index),
        0.8,
        'stroke-opacity=".5"',
      ),
    ),
  );
  return lines.join('');
}

export function drawShip(origin: Point, scale: number): string {
  const sail =
    drawShape('M-25 0L25-4Q40 20 27 42Q6 28-21 44Q-10 22-25 0Z', PAPER) +
    drawShape('M-25 0L-15-1Q-1 20-11 39L-21 44Q-10 22-25 0Z', 'url(#hatching)', 0) +
    drawLine('M-4-2Q9 18 1 35M17-3Q30 18 20 38', INK, 0.5) +
    drawLine('M9 5Q14 16 12 29M2 16L23 14', RED, 4);
  const mast =
    drawLine('M0 0V-142', INK, 2.5) +
    drawLine('M0-84L-26 0M0-84L-19 0M0-84L-12 0M0-84L22 0M0-124L56-8', INK, 0.6) +
    transformMarkup(sail, [0, -72], 1.1) +
    transformMarkup(sail, [0, -119], 0.72) +
    drawShape('M-7-87H7L5-80H-5Z', BROWN) +
    drawShape('M0-143q12-6 22-1t24-2q-10 10-24 9t-22 3Z', RED);
  const layers = [
    drawLine('M-54-40V-128M58-26L112-62L44-126M-54-124L-4-146', INK, 1.1),
    drawShape('M-92-66L-30-128Q-30-84-44-60Q-66-72-92-66Z', PAPER),
    transformMarkup(mast, [-4, -20]) + transformMarkup(mast, [46, -28], 0.76),
    drawShape(
      'M-80-58L-46-50V-38L-28-35V-27Q4-21 34-28V-39L68-43L66-30L90-33Q66-18 54 0H-60Q-72-22-80-58Z',
      BROWN,
      1.6,
    ),
    drawBand('M-76-48L-47-42M36-33L66-37', RED, 5) + drawBand('M-72-33Q-10-6 70-25', GOLD, 3.5),
    drawLine('M-66-22Q-6 0 60-15', INK, 4, 'stroke-dasharray="5 9"') + drawLine('M-65-13Q0 4 58-7'),
    WAVES,
  ];
  return transformMarkup(layers.join(''), origin, scale);
}

export function drawSeaMonster(origin: Point, scale: number, color: string): string {
  const body =
    'M-84 0Q-92-8-96-16L-70-17L-98-32C-80-62-44-60-14-42C14-24 44-14 54-34Q60-46 56-58L66-58C84-30 68-6 52 0Z';
  const layers = [
    drawShape('M-44-52L-30-72L-25-56L-8-63L-7-46L10-50L9-35L25-37L22-20Z', RED),
    drawShape('M60-52Q34-62 32-88Q50-84 60-70Q68-90 90-92Q88-64 60-52Z', RED),
    drawShape('M-94-16L-68-16L-95-31Z', RED, 0) + drawShape(body, color, 1.6),
    clipMarkup(drawLine(body, 'url(#hatching)', 16), body),
    repeatMarkup(9, (index) =>
      drawLine(`M${-46 + index * 10} -4${'q7-4 0-8'.repeat(5.6 - index * 0.45)}`, INK, 0.7),
    ),
    drawShape('M-94-30l2 8l4-5l3 7l4-4l3 6l4-2Z', PAPER, 0.7),
    drawShape(formatEllipse([-68, -38], 5.5, 3.5), PAPER) +
      drawShape(formatEllipse([-69, -38], 2), INK),
    drawShape('M-50-22Q-28-30-12-16L-22-13L-19-4L-30-6L-34 2Z', GOLD),
    transformMarkup(
      mirrorMarkup(drawBand('M0 0C0-44 22-48 28-26M0 0C2-26 14-30 18-16', PAPER, 2)),
      [-62, -54],
    ),
    WAVES,
  ];
  return transformMarkup(layers.join(''), origin, scale);
}

export function drawSun(center: Point, radius: number): string {
  const rays = repeatMarkup(24, (index) => {
    const ray =
      index % 2
        ? drawShape('M-7-44Q-12-62-2-70T0-90Q12-76 6-66T7-44Z', ORANGE)
        : drawShape('M-8-44L0-100L8-44Z', GOLD);
    return transformMarkup(ray, ORIGIN, 1, index * 15);
  });
  const face = mirrorMarkup(
    drawLine(
      'M30-17Q16-27 6-14L7 8L0 12M11-8Q19-15 28-8Q19-3 11-8M0 24Q8 24 14 20M0 30H5',
      INK,
      1.8,
    ) + drawShape(formatEllipse([19, -9], 2.5), INK),
  );
  return transformMarkup(
    rays + drawShape(formatEllipse(ORIGIN, 46), '#f1d27a') + face,
    center,
    radius / 100,
  );
}

/** Draws a walled city under a banner of `color`. */
export function drawCity(origin: Point, color: string): string {
  const tower =
    drawShape('M-7 0V-32H7V0Z', PAPER) +
    drawShape('M-10-32L0-49L10-32Z', color) +
    drawLine('M0-27v8', INK, 3);
  const layers = [
    drawLine('M0-50V-96', INK, 1.5) + drawShape('M0-96q20-5 44 0l-10 12l10 12q-24-5-44 0Z', color),
    drawShape('M16-94l7 8l-7 8l-7-8Z', GOLD, 0.7),
    transformMarkup(tower, [0, -6], 1.2) + mirrorMarkup(transformMarkup(tower, [17, -8], 0.85)),
    drawShape(`M-30 0V-17${'h4v-4h4v4'.repeat(7)}h4V0Q0 9-30 0Z`, '#e0a48a'),
    mirrorMarkup(transformMarkup(tower, [32, 2], 0.8)) + drawShape('M-5 4V-6Q0-14 5-6V4Z', INK),
  ];
  return transformMarkup(
    drawShape(formatEllipse([0, 2], 48, 10), GREEN) + layers.join(''),
    origin,
    0.78,
  );
}

export function drawScaleBar(center: Point, caption: string): string {
  const panel = 'M-140-36H140V36H-140Z';
  const layers = [
    drawShape(panel, PAPER) + drawBand(panel, GOLD, 6) + drawText(caption, [0, -10], 19),
    drawBand('M-115 3H115', PAPER, 6) + drawLine('M-115 3H115', RED, 6, 'stroke-dasharray="23"'),
    repeatMarkup(6, (index) => drawText(String(index * 10), [-115 + index * 46, 23], 14)),
  ];
  return transformMarkup(layers.join(''), center);
}
