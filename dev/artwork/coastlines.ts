import { readFileSync } from 'node:fs';

import { geoArea, geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { formatPolyline, type Point, SHEET_CENTER, SHEET_HEIGHT, SHEET_WIDTH } from './svg';

export type Resolution = '10m' | '50m' | '110m';

export interface Land {
  rings: Point[][];
  pathData: string;
  containsPoint: (point: Point) => boolean;
}

const MIN_VERTEX_DISTANCE = 3;
const MIN_RING_LENGTH = 5;

export function createMercator(longitude: number, latitude: number, scale: number): GeoProjection {
  return geoMercator()
    .rotate([-longitude, 0])
    .center([0, latitude])
    .scale(scale)
    .translate(SHEET_CENTER);
}

function readLandGeometry(resolution: Resolution): MultiPolygon {
  const json = readFileSync(require.resolve(`world-atlas/land-${resolution}.json`), 'utf8');
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(json);
  const coordinates = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    )
    // A few islets have reversed winding, which d3-geo reads as covering the globe.
    .filter((polygon) => geoArea({ type: 'Polygon', coordinates: polygon }) < Math.PI);
  return { type: 'MultiPolygon', coordinates };
}

/** Returns an even-odd containment test, backed by the edge crossings of each pixel row. */
function createContainmentTest(rings: Point[][]): Land['containsPoint'] {
  const crossingsByRow = Array.from({ length: SHEET_HEIGHT }, (): number[] => []);
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x0, y0] = ring.at(index - 1) ?? [x1, y1];
      for (let row = Math.ceil(Math.min(y0, y1)); row < Math.max(y0, y1); row++) {
        crossingsByRow[row]?.push(x0 + ((row - y0) * (x1 - x0)) / (y1 - y0));
      }
    });
  }
  return ([x, y]) => {
    const crossings = crossingsByRow[Math.round(y)] ?? [];
    return crossings.filter((crossing) => crossing < x).length % 2 === 1;
  };
}

/** Projects the Natural Earth coastlines onto the sheet and drops detail too fine to engrave. */
export function projectLand(projection: GeoProjection, resolution: Resolution): Land {
  const projectedRings: Point[][] = [];
  projection.clipExtent([
    [0, 0],
    [SHEET_WIDTH, SHEET_HEIGHT],
  ]);
  geoPath(projection, {
    beginPath() {},
    closePath() {},
    arc() {},
    moveTo: (x, y) => projectedRings.push([[x, y]]),
    lineTo(x, y) {
      const ring = projectedRings.at(-1) ?? [];
      const [lastX, lastY] = ring.at(-1) ?? [x, y];
      if (Math.hypot(x - lastX, y - lastY) >= MIN_VERTEX_DISTANCE) ring.push([x, y]);
    },
  })(readLandGeometry(resolution));

  const rings = projectedRings.filter((ring) => ring.length >= MIN_RING_LENGTH);
  const pathData = rings.map((ring) => `${formatPolyline(ring)}Z`).join('');
  return { rings, pathData, containsPoint: createContainmentTest(rings) };
}

/** Returns every `stride`-th coast vertex, with the direction that points inland from it. */
export function sampleCoast(land: Land, stride: number): { point: Point; degrees: number }[] {
  return land.rings.flatMap((ring) =>
    ring.flatMap((point, index) => {
      const previous = ring[index - 8];
      const next = ring[index + 8];
      if (index % stride !== 0 || !previous || !next) return [];
      const tangent = Math.atan2(next[1] - previous[1], next[0] - previous[0]);
      return [{ point, degrees: (tangent * 180) / Math.PI + 90 }];
    }),
  );
}
