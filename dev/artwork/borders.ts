import { drawScroll } from './cartouches';
import {
  clipMarkup,
  createRandom,
  drawBand,
  drawLine,
  drawShape,
  formatFrame,
  GOLD,
  INK,
  mirrorMarkup,
  PAPER,
  repeatMarkup,
  ROSE,
  transformMarkup,
} from './svg';

/** Draws a band of `color` along `pathData`, with a scale of degrees down its middle. */
export function drawGraduatedBorder(color: string, pathData = formatFrame(58), width = 24): string {
  return (
    drawBand(pathData, color, width) +
    drawBand(pathData, PAPER, width / 4) +
    drawLine(pathData, INK, width / 4, 'stroke-dasharray="18" opacity=".85"')
  );
}

export function drawMoldedBorder(color: string): string {
  const frame = formatFrame(54);
  const beadAttributes = 'stroke-dasharray="13 13 0 13" stroke-linecap="round"';
  return (
    drawBand(frame, GOLD, 32) +
    drawBand(frame, color, 20) +
    drawLine(frame, INK, 11, beadAttributes) +
    drawLine(frame, '#f0d796', 8.5, beadAttributes)
  );
}

export function drawPianoKeyBorder(): string {
  const frame = formatFrame(50);
  return (
    drawLine(formatFrame(35), INK, 4) +
    drawBand(frame, PAPER, 18) +
    drawLine(frame, INK, 18, 'stroke-dasharray="2 2 2 2 2 2 2 11"') +
    drawGraduatedBorder(ROSE, formatFrame(67), 12)
  );
}

export function drawCloudSurround(): string {
  const getRandom = createRandom(5);
  const outline =
    'M-62 14a17 17 0 0 1 4-30a20 20 0 0 1 30-16a25 25 0 0 1 46-2a19 19 0 0 1 30 16a17 17 0 0 1 10 32Q0 44-62 14Z';
  const cloud =
    drawShape(outline, 'url(#cloud)', 1) +
    drawLine(
      'M-44-2a14 14 0 0 1 24-8a17 17 0 0 1 30-2M14 2a13 13 0 0 1 24 0M-40 16h30m8 2h36M-26 22h44',
      INK,
      0.7,
    );
  const clouds = repeatMarkup(22, (row) =>
    repeatMarkup(10, (column) =>
      transformMarkup(
        cloud,
        [(column + (row % 2) / 2) * 150 + getRandom() * 70, row * 50 + getRandom() * 30],
        0.7 + getRandom() * 0.6,
        getRandom() * 40 - 20,
      ),
    ),
  );
  return clipMarkup(drawShape(formatFrame(40), '#24466a') + clouds, formatFrame(40));
}

export function drawFoliateSurround(backgroundColor: string, leafColor: string): string {
  const scroll = drawScroll(GOLD, leafColor);
  const motif = mirrorMarkup(
    transformMarkup(scroll, [0, 0], 0.75, -18) + transformMarkup(scroll, [0, 4], 0.42, 58),
  );
  const pattern = repeatMarkup(17, (row) =>
    repeatMarkup(11, (column) =>
      transformMarkup(motif, [(column + (row % 2) / 2) * 140, row * 72]),
    ),
  );
  return clipMarkup(drawShape(formatFrame(40), backgroundColor) + pattern, formatFrame(40));
}
