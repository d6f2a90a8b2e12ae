import { createMercator, projectLand } from './coastlines';
import { drawLabels } from './drawMap';
import { LABELS } from './labels';
import { OccupancyGrid, sampleStrip } from './occupancyGrid';
import { drawCity, drawCompassRose, drawRhumbLines, drawShip } from './ornaments';
import { drawAging } from './paper';
import {
  BLUE,
  clipMarkup,
  drawBand,
  drawLine,
  drawShape,
  drawText,
  formatEllipse,
  formatFrame,
  formatPolyline,
  getCyclic,
  GOLD,
  GREEN,
  INK,
  offsetPoint,
  type Point,
  RED,
  SHEET_CENTER,
  SHEET_WIDTH,
  transformMarkup,
} from './svg';
import { drawCoastNames } from './terrain';

/** The outline of the skin: its neck is on the left and its lower right corner is lost. */
const VELLUM_OUTLINE = `M170 34Q420 14 720 28T1372 22Q1384 300 1374 540T1378 868l-22 9l-9 24l-27 6l-8 27l-21 12l4 19l-30 15l-11 29l-26 11l-9 34
  Q960 1066 700 1054T170 1048C150 900 130 790 60 740Q22 720 20 670Q28 540 20 410Q22 360 60 340C130 290 150 180 170 34Z`;
const BACKDROP = `<path d="${formatFrame(0)}" fill="#3a2f27"/>`;
const MAX_ISLAND_VERTEX_COUNT = 130;
const CITY_POSITIONS: Point[] = [
  [235, 545],
  [420, 300],
  [640, 235],
  [880, 350],
  [1180, 545],
  [290, 800],
  [500, 800],
  [1070, 950],
  [880, 950],
];

const TIDE_LINE = formatEllipse([1130, 50], 170, 135);
const TONED_PATCH = 'M262 900q20-50 70-34t84 6q44 30 14 62t-52 40q-36-16-74-10t-42-64Z';
const STAINS = `<g style="mix-blend-mode:multiply">
  <g filter="url(#roughEdge)">
    <path d="${TIDE_LINE}" fill="#b98a48" fill-opacity=".33" stroke="#8a5622" stroke-opacity=".7" stroke-width="4"/>
    ${drawLine(formatEllipse([1130, 44], 158, 130), '#a87434', 14, 'opacity=".25"')}
    ${drawLine(formatEllipse([1140, 30], 120, 100), '#8a5622', 2.5, 'opacity=".4"')}
  </g>
  <g filter="url(#roughEdge)"><path d="${TONED_PATCH}" fill="#a8702c" opacity=".45" filter="url(#blur)"/></g></g>`;

function drawVellum(content: string): string {
  const edge = drawLine(VELLUM_OUTLINE, '#8f6430', 30, 'opacity=".55" filter="url(#blur)"');
  return (
    BACKDROP +
    clipMarkup(
      drawShape(VELLUM_OUTLINE, '#f7ead0') + content + edge + STAINS + drawAging('#fcf3de', 9),
      VELLUM_OUTLINE,
    )
  );
}

function drawChart(): string {
  const projection = createMercator(13.5, 39, 1480);
  const land = projectLand(projection, '50m');
  const textGrid = new OccupancyGrid();
  CITY_POSITIONS.forEach((position) => textGrid.addPoints(sampleStrip(position, -90, 76, 64)));
  const rhumbCenters = Array.from({ length: 8 }, (_, index) =>
    offsetPoint(SHEET_CENTER, index * 45, 410),
  );
  const islands = land.rings
    .filter((ring) => ring.length < MAX_ISLAND_VERTEX_COUNT)
    .map((ring, index) =>
      drawShape(`${formatPolyline(ring)}Z`, getCyclic([RED, GOLD, BLUE, GREEN], index)),
    );
  const scaleBars = 'M520 66H900M780 1018H1330';
  return [
    `<path d="${land.pathData}" fill="#ecd29a" opacity=".4"/>`,
    drawRhumbLines(SHEET_CENTER, ...rhumbCenters),
    drawLine(land.pathData, '#3f8468', 8, 'opacity=".6"') + drawLine(land.pathData, INK, 1.4),
    ...islands,
    `<g fill="${RED}">${drawLabels(LABELS.portolan, projection, textGrid)}</g>`,
    drawCoastNames(land, textGrid, 1, [INK, RED, INK]),
    ...CITY_POSITIONS.map((position, index) => drawCity(position, getCyclic([RED, BLUE], index))),
    drawCompassRose([700, 950], 80) + drawCompassRose([990, 250], 76),
    drawCompassRose([84, 630], 46) + drawCompassRose([830, 690], 52),
    drawShip([215, 300], 0.42) + drawShip([1090, 735], 0.36) + drawShip([500, 560], 0.34),
    drawBand(scaleBars, GOLD, 16) + drawLine(scaleBars, RED, 8, 'stroke-dasharray="26"'),
  ].join('');
}

export function drawPortolanFront(): string {
  return drawVellum(drawChart());
}

/** Draws the back: the mirrored skin, the chart showing through, and former owners' marks. */
export function drawPortolanBack(): string {
  const vellum = drawVellum(`<g opacity=".08" style="filter:blur(2px)">${drawChart()}</g>`);
  const inscription =
    drawText('Carta da navigare', [0, 0], 68, 2) +
    drawText('del Mare Mediterraneo', [20, 66], 50, 2) +
    drawLine('M-200 100q200 36 330 0t-90 14t200 6', '#6b4423', 2);
  const label =
    drawShape('M-80-50H80V50H-80Z', '#f8f1de') +
    drawLine('M-71-41H71V41H-71Z', BLUE, 3) +
    drawText('MS. 47', [0, 13], 38);
  return `<g transform="translate(${SHEET_WIDTH}) scale(-1 1)">${vellum}</g>
    <g fill="#6b4423" opacity=".8">${transformMarkup(inscription, [660, 470], 1, -3)}</g>
    ${transformMarkup(label, [1060, 170], 1, 2)}`;
}
