import { type Land, sampleCoast } from './coastlines';
import { OccupancyGrid, sampleStrip } from './occupancyGrid';
import {
  clipMarkup,
  createRandom,
  drawLine,
  drawShape,
  drawText,
  formatPolyline,
  getCyclic,
  GREEN,
  INK,
  offsetPoint,
  type Point,
  RED,
  repeatMarkup,
  SHEET_HEIGHT,
  SHEET_WIDTH,
  transformMarkup,
} from './svg';

const NAME_PREFIXES = ['C.', 'R.', 'P.', 'B.', 'Porto', 'Cabo', 'Val'];
const NAME_STEMS =
  'Blanco Real Grande Verde Santo Longo Fermoso Claro Primero Baxo Dolce Bello Alto Secco Rosso Novo Salinas Palmas Arenas Frio Corso Serra Galera'.split(
    ' ',
  );
const SAINT_NAMES =
  'Anna Paul Clara Martin Agnes Simon Helena Thomas Lucia Vincent Marta Anton Agatha Clement Gabriel Adrian Barbara David Felix Iulian Monica Victor Ursula Alban Cecilia Denis Rosa Iacob Sophia'.split(
    ' ',
  );

const MOUNTAIN =
  drawShape('M-15 0Q-9-4-6-12T0-17Q4-15 6-9T16 0', '#d9b884', 1) +
  '<path d="M0-17Q4-15 6-9T16 0H2Q3-8 0-17" fill="#8d5f39"/>' +
  drawLine('M1-14l-2 4M4-11l-3 6M6-7l-3 6M9-4l-2 4', INK, 0.6);
const TREE =
  drawLine('M0 0V-6M-2 0H7') +
  drawShape('M0-4C-8-4-6-10-3-11C-3-16 4-16 4-11C8-8 6-4 0-4', GREEN, 0.8);
export const TOWN = drawShape(
  'M-10 0V-9l2.5-4l2.5 4V-6H-3V-13L0-21L3-13V-6H5V-10l2.5-4l2.5 4V0Z',
  RED,
  0.8,
);

/** Displaces a point by a continuous field, so that polygons that share an edge still do. */
function warpPoint([x, y]: Point): Point {
  return [
    x + 34 * Math.sin(y / 71) + 9 * Math.sin((x + y) / 23) + 3 * Math.sin(y / 6),
    y + 34 * Math.sin(x / 83) + 9 * Math.sin((x - y) / 27) + 3 * Math.sin(x / 7),
  ];
}

/** Colors the land as invented provinces: a warped hexagonal grid with cells of `radius`. */
export function drawProvinces(
  land: Land,
  colors: string[],
  radius: number,
  opacity: number,
): string {
  const coastline = drawLine(land.pathData, 'currentColor', 13, 'opacity=".6"');
  const cellWidth = radius * Math.sqrt(3);
  const provinces = repeatMarkup(SHEET_HEIGHT / (radius * 1.5) + 2, (row) =>
    repeatMarkup(SHEET_WIDTH / cellWidth + 2, (column) => {
      const center: Point = [(column - (row % 2) / 2) * cellWidth, row * radius * 1.5];
      const vertices = Array.from({ length: 180 }, (_, index) => {
        const cornerDegrees = 30 + 60 * Math.floor(index / 30);
        const corner = offsetPoint(center, cornerDegrees, radius);
        return warpPoint(offsetPoint(corner, cornerDegrees + 120, (radius * (index % 30)) / 30));
      });
      const outline = `${formatPolyline(vertices)}Z`;
      const color = getCyclic(colors, column - Math.ceil(row / 2) + 2 * row);
      const province = `<g color="${color}"><path d="${outline}" fill="${color}" opacity="${opacity}"/>
        ${coastline}${drawLine(outline, color, 11, 'opacity=".7"')}
        ${drawLine(outline, INK, 1.4, 'stroke-dasharray="1.5 4"')}</g>`;
      return clipMarkup(province, outline);
    }),
  );
  return clipMarkup(provinces, land.pathData);
}

/** Draws invented rivers as random walks that taper inland from the coast. */
export function drawRivers(land: Land): string {
  const getRandom = createRandom(3);
  const riverGrid = new OccupancyGrid();
  function drawBranch(start: Point, degrees: number, segmentCount: number): string {
    const end = offsetPoint(start, degrees + (getRandom() - 0.5) * 80, 10);
    if (segmentCount < 1 || !land.containsPoint(end) || riverGrid.overlapsPoints([end])) return '';
    riverGrid.addPoints([end]);
    const control = offsetPoint(start, degrees + (segmentCount % 2 < 1 ? 35 : -35), 5);
    return (
      drawLine(`M${start}Q${control} ${end}`, '#56605c', 0.5 + segmentCount / 18) +
      drawBranch(end, degrees + (getRandom() - 0.5) * 24, segmentCount - 1) +
      (getRandom() < 0.14
        ? drawBranch(end, degrees + (getRandom() < 0.5 ? 55 : -55), segmentCount * 0.6)
        : '')
    );
  }
  return sampleCoast(land, 37)
    .map(({ point, degrees }) => drawBranch(point, degrees, 6 + getRandom() * 14))
    .join('');
}

/** Letters generic harbor names at right angles to the coast, as on a sea chart. */
export function drawCoastNames(
  land: Land,
  textGrid: OccupancyGrid,
  stride: number,
  colors = [INK],
): string {
  const names = sampleCoast(land, stride).map(({ point, degrees }, index) => {
    const name = `${getCyclic(NAME_PREFIXES, index)} ${getCyclic(NAME_STEMS, index)}`;
    const length = name.length * 5;
    const footprint = sampleStrip(offsetPoint(point, degrees, 8), degrees, length, 4);
    if (!footprint.every(land.containsPoint) || textGrid.overlapsPoints(footprint)) return '';
    textGrid.addPoints(footprint);
    const text = `<g fill="${getCyclic(colors, index)}">${drawText(name, [0, 3], 12.5)}</g>`;
    const uprightDegrees = degrees > 90 ? degrees - 180 : degrees;
    return transformMarkup(text, offsetPoint(point, degrees, 8 + length / 2), 1, uprightDegrees);
  });
  return names.join('');
}

/** Scatters villages named after saints over the land that no label occupies. */
export function drawVillages(land: Land, textGrid: OccupancyGrid): string {
  const getRandom = createRandom(7);
  let villageCount = 0;
  return repeatMarkup(200, () => {
    const [x, y] = [getRandom() * SHEET_WIDTH, getRandom() * SHEET_HEIGHT];
    const footprint = sampleStrip([x - 24, y], 0, 48, 26);
    if (!footprint.every(land.containsPoint) || textGrid.overlapsPoints(footprint)) return '';
    textGrid.addPoints(footprint);
    const name = `S. ${getCyclic(SAINT_NAMES, villageCount++)}`;
    return transformMarkup(TOWN, [x, y], 0.52) + drawText(name, [x, y + 11], 12);
  });
}

/** Scatters mountain ranges and woods over the land that no label occupies. */
export function drawRelief(land: Land, textGrid: OccupancyGrid, scale: number): string {
  const getRandom = createRandom(11);
  const symbols: { y: number; markup: string }[] = [];
  const layers = [
    { symbol: MOUNTAIN, size: scale, groupCount: 130 / scale, groupSize: 11 },
    { symbol: TREE, size: scale * 0.7, groupCount: 150 / scale, groupSize: 5 },
  ];
  for (const { symbol, size, groupCount, groupSize } of layers) {
    for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
      let point: Point = [getRandom() * SHEET_WIDTH, getRandom() * SHEET_HEIGHT];
      const degrees = getRandom() * 360;
      for (let index = 0; index < groupSize; index++) {
        point = offsetPoint(point, degrees + (getRandom() - 0.5) * 130, 17 * size);
        const [x, y] = point;
        const footprint = sampleStrip([x - 14 * size, y - 7 * size], 0, 28 * size, 18 * size);
        if (!footprint.every(land.containsPoint) || textGrid.overlapsPoints(footprint)) continue;
        symbols.push({
          y,
          markup: transformMarkup(symbol, point, size * (0.8 + getRandom() * 0.5)),
        });
      }
    }
  }
  return symbols
    .sort((first, second) => first.y - second.y)
    .map(({ markup }) => markup)
    .join('');
}
