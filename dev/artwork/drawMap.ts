import { geoGraticule, geoPath, type GeoProjection } from 'd3-geo';

import { projectLand, type Resolution } from './coastlines';
import { OccupancyGrid, sampleStrip } from './occupancyGrid';
import {
  clipMarkup,
  drawLine,
  drawShape,
  drawText,
  formatFrame,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PAPER,
  repeatMarkup,
  ROSE,
  transformMarkup,
} from './svg';
import {
  drawCoastNames,
  drawProvinces,
  drawRelief,
  drawRivers,
  drawVillages,
  TOWN,
} from './terrain';

export interface MapOptions {
  projection: GeoProjection;
  resolution?: Resolution;
  /** Path data that the map is clipped to. */
  outline?: string;
  seaColor: string;
  shoreColor: string;
  shoreStyle?: 'hatching' | 'waterLining';
  /** Markup drawn over the sea and under the land. */
  seaMarkup?: string;
  landColors?: string[];
  landOpacity?: number;
  provinceRadius?: number;
  reliefScale?: number;
  graticuleStep?: number;
  /** Labels in the format of `drawLabels`. */
  labels: string;
  hasCoastNames?: boolean;
  hasVillages?: boolean;
}

const TOWN_FONT_SIZE = 18;

/**
 * Draws `labels`, a semicolon-separated list of "text, longitude, latitude, fontSize".
 * An entry without fontSize is a town and gets a town symbol.
 */
export function drawLabels(
  labels: string,
  projection: GeoProjection,
  textGrid: OccupancyGrid,
): string {
  const elements = labels.split(';').map((label) => {
    const [text = '', longitude, latitude, fontSize] = label.trim().split(',');
    const [x, y] = projection([Number(longitude), Number(latitude)]) ?? [0, 0];
    const size = Number(fontSize ?? TOWN_FONT_SIZE);
    const width = text.length * size * (fontSize ? 0.85 : 0.45) + 8;
    textGrid.addPoints(sampleStrip([x - width / 2, y - size / 4], 0, width, size + 12));
    if (fontSize) return drawText(text, [x, y], size, size * 0.24);
    return transformMarkup(TOWN, [x, y - 6], 0.8) + drawText(text, [x, y + 8], size);
  });
  return elements.join('');
}

export function drawMap({
  projection,
  resolution = '50m',
  outline = formatFrame(66),
  seaColor,
  shoreColor,
  shoreStyle = 'hatching',
  seaMarkup = '',
  landColors = [GOLD, ROSE, GREEN, ORANGE],
  landOpacity = 0.42,
  provinceRadius = 130,
  reliefScale = 1,
  graticuleStep = 10,
  labels,
  hasCoastNames = true,
  hasVillages = false,
}: MapOptions): string {
  const land = projectLand(projection, resolution);
  const textGrid = new OccupancyGrid();
  // Text reserves its cells before the relief does, although it is painted last.
  const lettering =
    drawLabels(labels, projection, textGrid) +
    (hasCoastNames ? drawCoastNames(land, textGrid, 5) : '') +
    (hasVillages ? drawVillages(land, textGrid) : '');
  const graticule = geoPath(projection)(geoGraticule().step([graticuleStep, graticuleStep])());
  const shoreLines =
    shoreStyle === 'hatching'
      ? `<path d="${outline}" fill="url(#ripples)"/>` +
        drawLine(land.pathData, 'url(#hatching)', 22, 'opacity=".4"') +
        drawLine(land.pathData, 'url(#hatching)', 11)
      : repeatMarkup(5, (index) => {
          const width = 4 + 2.2 * (5 - index) ** 2;
          return (
            drawLine(land.pathData, INK, width + 1.5, `opacity="${0.25 + index / 10}"`) +
            drawLine(land.pathData, seaColor, width)
          );
        });
  const layers = [
    drawShape(outline, seaColor),
    `<path d="${outline}" fill="${shoreColor}" opacity=".25" filter="url(#mottling)"/>`,
    shoreLines,
    drawLine(land.pathData, shoreColor, 34, 'opacity=".55" filter="url(#blur)"'),
    seaMarkup,
    drawShape(land.pathData, PAPER),
    drawProvinces(land, landColors, provinceRadius, landOpacity),
    `<path d="${land.pathData}" fill="${PAPER}" opacity=".4" filter="url(#mottling)"/>`,
    drawRivers(land),
    drawLine(land.pathData, INK, 1.4),
    drawLine(graticule ?? '', INK, 0.7, 'opacity=".45"'),
    drawRelief(land, textGrid, reliefScale),
    lettering,
  ];
  return clipMarkup(layers.join(''), outline);
}
