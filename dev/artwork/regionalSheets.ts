import { drawGraduatedBorder, drawMoldedBorder, drawPianoKeyBorder } from './borders';
import { drawScrollCartouche, drawStrapworkCartouche, drawWreathCartouche } from './cartouches';
import { createMercator } from './coastlines';
import { drawMap } from './drawMap';
import { LABELS } from './labels';
import {
  drawCompassRose,
  drawRhumbLines,
  drawScaleBar,
  drawSeaMonster,
  drawShip,
} from './ornaments';
import { drawPrintedSheet } from './paper';
import { BLUE, BROWN, drawShape, drawText, GOLD, GREEN, ORANGE, RED, ROSE } from './svg';

export function drawPacific(): string {
  return drawPrintedSheet([
    drawMap({
      projection: createMercator(-159, 8, 385),
      seaColor: '#c3c9dc',
      shoreColor: '#8793bd',
      landOpacity: 0.55,
      provinceRadius: 170,
      reliefScale: 0.8,
      labels: LABELS.pacific,
    }),
    drawShip([890, 820], 1.2),
    drawShip([470, 420], 0.55),
    drawShip([810, 440], 0.45),
    drawSeaMonster([690, 975], 0.55, GREEN),
    drawCompassRose([660, 800], 58),
    drawStrapworkCartouche(
      {
        center: [620, 196],
        scale: 0.95,
        lines: ['MARIS PACIFICI', 'cum regionibus circumiacentibus', 'novissima descriptio. 1589'],
        colors: [RED, BLUE],
      },
      180,
    ),
    drawMoldedBorder(RED),
  ]);
}

export function drawIceland(): string {
  return drawPrintedSheet([
    drawMap({
      projection: createMercator(-18.9, 65, 5350),
      resolution: '10m',
      seaColor: '#6f9bb0',
      shoreColor: '#35628c',
      landColors: [GOLD, '#e6c765', ORANGE, '#b5b552'],
      provinceRadius: 210,
      reliefScale: 1.35,
      graticuleStep: 90,
      labels: LABELS.iceland,
      hasCoastNames: false,
    }),
    drawSeaMonster([215, 950], 1.2, GREEN),
    drawSeaMonster([930, 965], 0.9, ROSE),
    drawSeaMonster([190, 720], 0.75, ORANGE),
    drawShip([1225, 235], 0.72),
    drawShip([480, 975], 0.5),
    drawCompassRose([1190, 880], 90),
    drawStrapworkCartouche({
      center: [700, 150],
      scale: 0.78,
      lines: ['ISLANDIA'],
      colors: [RED, GREEN],
    }),
    drawMoldedBorder(BROWN),
  ]);
}

export function drawGuiana(): string {
  const lake =
    'M210 668q20-22 54-12t60-4t62 2t58 4q22 16 10 38t-28 28q-34-8-60 2t-64-2t-70 0q-28-8-20-28t-2-28Z';
  return drawPrintedSheet([
    drawMap({
      projection: createMercator(-55, 3.6, 3150),
      resolution: '10m',
      seaColor: '#fdf8ea',
      shoreColor: '#cfdcd6',
      seaMarkup: drawRhumbLines([800, 300]),
      landColors: [GREEN, GOLD, '#8fae5a', '#4f8a68'],
      landOpacity: 0.5,
      provinceRadius: 200,
      reliefScale: 1.2,
      graticuleStep: 90,
      labels: LABELS.guiana,
      hasVillages: true,
    }),
    `<g filter="url(#roughEdge)">${drawShape(lake, '#a5c2bf', 2.4)}</g>`,
    drawText('PARIME LACVS', [332, 698], 23, 3),
    drawCompassRose([800, 300], 66),
    drawShip([1210, 650], 0.68),
    drawScrollCartouche({
      center: [1120, 256],
      scale: 0.96,
      lines: ['GVIANA', 'sive', 'AMAZONVM', 'REGIO'],
      colors: [RED, BLUE],
    }),
    drawScaleBar([240, 950], 'Milliaria Germanica communia'),
    drawGraduatedBorder(GOLD),
  ]);
}

export function drawAfrica(): string {
  return drawPrintedSheet([
    drawMap({
      projection: createMercator(18, 2, 665),
      seaColor: '#efe6c8',
      shoreColor: '#a9c4ae',
      landColors: [ORANGE, GREEN, GOLD, ROSE],
      landOpacity: 0.5,
      provinceRadius: 100,
      reliefScale: 0.85,
      labels: LABELS.africa,
    }),
    drawShip([170, 420], 0.62),
    drawShip([560, 960], 0.45),
    drawSeaMonster([1020, 980], 0.55, GREEN),
    drawCompassRose([1210, 860], 82),
    drawScrollCartouche({
      center: [275, 836],
      scale: 0.9,
      lines: ['AFRICAE', 'nova descriptio', 'AMSTELODAMI'],
      colors: [BLUE, ROSE],
    }),
    drawGraduatedBorder(GOLD),
  ]);
}

export function drawEastIndies(): string {
  return drawPrintedSheet(
    [
      drawMap({
        projection: createMercator(120, 3.5, 1380),
        seaColor: '#9cc7b6',
        shoreColor: '#4f9a8e',
        seaMarkup: drawRhumbLines([1130, 490], [200, 890]),
        landColors: [ROSE, GOLD, RED, ORANGE],
        landOpacity: 0.45,
        reliefScale: 0.8,
        graticuleStep: 90,
        labels: LABELS.eastIndies,
      }),
      drawCompassRose([1130, 490], 74),
      drawCompassRose([200, 890], 82),
      drawShip([400, 975], 0.48),
      drawStrapworkCartouche({
        center: [1090, 214],
        scale: 0.95,
        lines: ['INSVLAE INDIAE', 'ORIENTALIS', 'in quibus Moluccae sunt'],
        colors: [BLUE, RED],
      }),
      drawMoldedBorder(GREEN),
    ],
    '#f8ecd0',
  );
}

export function drawItaly(): string {
  return drawPrintedSheet(
    [
      drawMap({
        projection: createMercator(12.3, 41.9, 3750),
        resolution: '10m',
        seaColor: '#f1e6c8',
        shoreColor: '#cdbf94',
        landColors: [ROSE, GREEN, GOLD, '#c8605a', '#9db85e'],
        landOpacity: 0.6,
        provinceRadius: 95,
        graticuleStep: 2,
        labels: LABELS.italy,
        hasVillages: true,
        hasCoastNames: false,
      }),
      drawScrollCartouche({
        center: [262, 810],
        scale: 0.92,
        lines: ['ITALIA', 'in suos Status divisa', 'NORIMBERGAE'],
        colors: [GREEN, RED],
      }),
      drawCompassRose([270, 530], 58),
      drawShip([610, 900], 0.45),
      drawScaleBar([1130, 960], 'Milliaria Italica'),
      drawGraduatedBorder(ROSE),
    ],
    '#f6e8cc',
  );
}

export function drawBritishIsles(): string {
  return drawPrintedSheet(
    [
      drawMap({
        projection: createMercator(-4.5, 54.5, 3080),
        resolution: '10m',
        seaColor: '#dcebea',
        shoreColor: '#a3cbd6',
        shoreStyle: 'waterLining',
        landColors: [ROSE, GOLD, GREEN, '#b08cba', ORANGE],
        provinceRadius: 62,
        reliefScale: 0.55,
        graticuleStep: 2,
        labels: LABELS.britishIsles,
        hasCoastNames: false,
      }),
      drawWreathCartouche({
        center: [1100, 250],
        scale: 1.05,
        lines: ['BRITISH ISLES', 'from the latest Surveys', 'LONDON, 1844'],
        colors: [GREEN, ROSE],
      }),
      drawCompassRose([230, 240], 66),
      drawScaleBar([260, 940], 'English Miles'),
      drawPianoKeyBorder(),
    ],
    '#fffdf6',
  );
}
