import { offsetPoint, type Point } from './svg';

const CELL_SIZE = 5;

function getCellKey([x, y]: Point): string {
  return `${Math.round(x / CELL_SIZE)},${Math.round(y / CELL_SIZE)}`;
}

/** Tracks which parts of the sheet are drawn on, so that elements do not overlap. */
export class OccupancyGrid {
  private readonly cellKeys = new Set<string>();

  overlapsPoints(points: Point[]): boolean {
    return points.some((point) => this.cellKeys.has(getCellKey(point)));
  }

  addPoints(points: Point[]): void {
    points.forEach((point) => this.cellKeys.add(getCellKey(point)));
  }
}

/** Returns points that cover a rectangle whose center line starts at `start`. */
export function sampleStrip(start: Point, degrees: number, length: number, width: number): Point[] {
  const points: Point[] = [];
  for (let along = 0; along <= length; along += 4) {
    for (let across = -width / 2; across <= width / 2; across += 4) {
      points.push(offsetPoint(offsetPoint(start, degrees, along), degrees + 90, across));
    }
  }
  return points;
}
