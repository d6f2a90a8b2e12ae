export type Point = [x: number, y: number];
export type Box = [x: number, y: number, width: number, height: number];

export const SHEET_WIDTH = 1400;
export const SHEET_HEIGHT = 1080;
export const SHEET_CENTER: Point = [SHEET_WIDTH / 2, SHEET_HEIGHT / 2];

export const INK = '#33241a';
export const PAPER = '#fbf4e0';
export const RED = '#ad3f30';
export const ROSE = '#d67b76';
export const ORANGE = '#dd8e45';
export const GOLD = '#dcb04a';
export const GREEN = '#6b9159';
export const BLUE = '#3a6082';
export const BROWN = '#96623a';

/** Returns a seeded Park–Miller generator of numbers in (0, 1), so that output is reproducible. */
export function createRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

export function repeatMarkup(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

/** Returns the element of `values` at `index` modulo its length. */
export function getCyclic(values: string[], index: number): string {
  return values.at(Math.floor(index) % values.length) ?? '';
}

export function offsetPoint([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function transformMarkup(markup: string, origin: Point, scale = 1, degrees = 0): string {
  return `<g transform="translate(${origin}) rotate(${degrees}) scale(${scale})">${markup}</g>`;
}

/** Returns `markup` together with its reflection in the y axis. */
export function mirrorMarkup(markup: string): string {
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

let clipPathCount = 0;

export function clipMarkup(markup: string, pathData: string): string {
  const id = `clip${clipPathCount++}`;
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

export function drawShape(pathData: string, fill: string, lineWidth = 1.2): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${INK}" stroke-width="${lineWidth}"/>`;
}

export function drawLine(pathData: string, color = INK, width = 1, attributes = ''): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

/** Draws a colored stroke with an ink outline on both sides. */
export function drawBand(pathData: string, color: string, width: number): string {
  const strokes = drawLine(pathData, INK, width + 2.6) + drawLine(pathData, color, width);
  return `<g stroke-linejoin="miter">${strokes}</g>`;
}

/** Draws centered text: roman if `text` is all capitals, else italic. */
export function drawText(text: string, [x, y]: Point, size: number, letterSpacing = 0): string {
  const fontStyle = text === text.toUpperCase() ? 'normal' : 'italic';
  return `<text x="${x + letterSpacing / 2}" y="${y}" font-size="${size}" font-style="${fontStyle}" letter-spacing="${letterSpacing}" text-anchor="middle">${text}</text>`;
}

export function formatEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns the path data of the rectangle that lies `inset` pixels inside the sheet's edges. */
export function formatFrame(inset: number): string {
  return `M${inset} ${inset}H${SHEET_WIDTH - inset}V${SHEET_HEIGHT - inset}H${inset}Z`;
}
