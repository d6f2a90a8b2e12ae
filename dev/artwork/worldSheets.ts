import { geoAzimuthalEquidistant, geoPath, geoProjection, geoStereographic } from 'd3-geo';

import {
  drawCloudSurround,
  drawFoliateSurround,
  drawGraduatedBorder,
  drawMoldedBorder,
} from './borders';
import { drawScrollCartouche, drawStrapworkCartouche } from './cartouches';
import { drawMap } from './drawMap';
import { LABELS } from './labels';
import { drawCompassRose, drawSeaMonster, drawShip, drawSun } from './ornaments';
import { drawPrintedSheet } from './paper';
import {
  BLUE,
  drawBand,
  drawShape,
  drawText,
  formatEllipse,
  formatFrame,
  GOLD,
  GREEN,
  ORANGE,
  PAPER,
  type Point,
  RED,
  ROSE,
  SHEET_CENTER,
} from './svg';

function drawRoundel(center: Point, fill: string): string {
  const outline = formatEllipse(center, 96);
  return drawShape(outline, fill) + drawBand(outline, GOLD, 16) + drawBand(outline, RED, 5);
}

export function drawOvalWorld(): string {
  const projection = geoProjection((longitude, latitude) => [
    (longitude * (1 + Math.sqrt(Math.max(0, 1 - ((2 * latitude) / Math.PI) ** 2)))) / 2,
    latitude * 1.13,
  ])
    .rotate([-10, 0])
    .scale(203)
    .translate([700, 556]);
  const outline = geoPath(projection)({ type: 'Sphere' }) ?? '';
  return drawPrintedSheet([
    drawCloudSurround(),
    drawMap({
      projection,
      outline,
      resolution: '110m',
      seaColor: '#bcd3c6',
      shoreColor: '#6fa5a4',
      landOpacity: 0.55,
      reliefScale: 0.6,
      provinceRadius: 105,
      labels: LABELS.world,
      hasCoastNames: false,
    }),
    drawGraduatedBorder(GOLD, outline, 16),
    drawShip([270, 752], 0.5),
    drawShip([1240, 510], 0.38),
    drawSeaMonster([920, 746], 0.55, GREEN),
    drawStrapworkCartouche(
      { center: [700, 130], scale: 0.84, lines: ['TYPVS ORBIS TERRARVM'], colors: [RED, BLUE] },
      340,
    ),
    drawStrapworkCartouche(
      {
        center: [700, 976],
        scale: 0.6,
        lines: ['Quid ei potest videri magnum in rebus humanis'],
        colors: [RED, GREEN],
      },
      480,
    ),
    drawBand(formatFrame(40), GOLD, 8),
  ]);
}

function drawHemisphere(center: Point, longitude: number, labels: string): string {
  const radius = 308;
  const projection = geoStereographic()
    .rotate([-longitude, 0])
    .clipAngle(92)
    .scale(radius)
    .translate(center);
  const outline = formatEllipse(center, radius);
  return (
    drawMap({
      projection,
      outline,
      seaColor: '#f3eed6',
      shoreColor: '#b2cdb8',
      reliefScale: 0.55,
      provinceRadius: 85,
      labels,
      hasCoastNames: false,
    }) + drawGraduatedBorder(GOLD, outline, 17)
  );
}

export function drawDoubleHemisphere(): string {
  return drawPrintedSheet([
    drawFoliateSurround('#7d302a', ORANGE),
    drawRoundel([172, 166], PAPER) + drawCompassRose([172, 174], 60),
    drawRoundel([1228, 166], PAPER) + drawCompassRose([1228, 174], 60),
    drawRoundel([172, 914], '#bcd3c6') + drawShip([168, 958], 0.66),
    drawRoundel([1228, 914], '#bcd3c6') + drawSeaMonster([1230, 942], 0.72, GREEN),
    drawHemisphere([386, 548], -110, LABELS.westernHemisphere),
    drawHemisphere([1014, 548], 70, LABELS.easternHemisphere),
    drawShip([350, 746], 0.4),
    drawRoundel([700, 894], BLUE) + drawSun([700, 894], 84),
    drawScrollCartouche({
      center: [700, 206],
      scale: 0.78,
      lines: ['MAPPE-MONDE', 'ou Description du', 'GLOBE TERRESTRE', 'à Paris, 1720'],
      colors: [BLUE, GREEN],
    }),
    drawMoldedBorder(BLUE),
  ]);
}

export function drawArctic(): string {
  const projection = geoAzimuthalEquidistant()
    .rotate([0, -90])
    .clipAngle(40)
    .scale(760)
    .translate(SHEET_CENTER);
  const outline = formatEllipse(SHEET_CENTER, 456);
  return drawPrintedSheet([
    drawFoliateSurround('#2c5545', GREEN),
    drawMap({
      projection,
      outline,
      seaColor: '#dfe6dc',
      shoreColor: '#86aec0',
      landColors: [ROSE, GOLD, ORANGE, GREEN],
      landOpacity: 0.5,
      labels: LABELS.arctic,
    }),
    drawGraduatedBorder(RED, outline),
    drawShape('M676 548l8-22l7 6l9-30l10 26l6-6l9 26Z', '#54463c'),
    drawShip([706, 810], 0.36),
    drawRoundel([190, 190], PAPER) +
      drawText('POLVS', [190, 172], 30, 2) +
      drawText('ARCTICVS', [190, 204], 29) +
      drawText('ac terrae vicinae', [190, 232], 20),
    drawRoundel([1210, 190], PAPER) + drawCompassRose([1210, 198], 60),
    drawRoundel([190, 890], '#c4d8da') + drawSeaMonster([192, 918], 0.72, ORANGE),
    drawRoundel([1210, 890], '#c4d8da') + drawShip([1206, 934], 0.66),
    drawMoldedBorder(RED),
  ]);
}
