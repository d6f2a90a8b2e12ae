// Path data in a square from -50 to 50, with bearings in degrees clockwise from north.
const CARDINAL_BEARINGS = [0, 90, 180, 270];
const ORDINAL_BEARINGS = [45, 135, 225, 315];
const RHUMB_LINE_COUNT = 32;

function getPoint(bearing: number, radius: number): string {
  const angle = (bearing * Math.PI) / 180;
  return `${(Math.sin(angle) * radius).toFixed(2)} ${(-Math.cos(angle) * radius).toFixed(2)}`;
}

/** Returns one half of each compass point: the clockwise half for `side` 1, else the other. */
function buildHalfPoints(bearings: number[], length: number, side: 1 | -1): string {
  return bearings
    .map(
      (bearing) =>
        `M0 0L${getPoint(bearing, length)}L${getPoint(bearing + side * 45, length / 5)}Z`,
    )
    .join('');
}

export const COMPASS_ROSE_PATHS = {
  ordinalLight: buildHalfPoints(ORDINAL_BEARINGS, 32, 1),
  ordinalDark: buildHalfPoints(ORDINAL_BEARINGS, 32, -1),
  cardinalLight: buildHalfPoints(CARDINAL_BEARINGS, 48, 1),
  cardinalDark: buildHalfPoints(CARDINAL_BEARINGS, 48, -1),
  north: buildHalfPoints([0], 48, -1),
  rhumbLines: Array.from(
    { length: RHUMB_LINE_COUNT },
    (_, index) => `M0 0L${getPoint((index * 360) / RHUMB_LINE_COUNT, 300)}`,
  ).join(''),
};
