/** Cleaned cells contain no control character. */
const CELL_SEPARATOR = '\x1f';
/** Odd constants with well-mixed bits, one for each 32-bit half of the hash. */
const HIGH_MULTIPLIER = 0x85ebca6b;
const LOW_MULTIPLIER = 0xc2b2ae35;

function formatHex(value: number): string {
  return (value >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns a 64-bit multiply-xorshift hash: 50,000 rows collide with a probability near 1e-10.
 * Items store it, so any change here makes a second import of a file add every row again.
 */
export function hashCells(cells: string[]): string {
  const text = cells.join(CELL_SEPARATOR);
  let high = LOW_MULTIPLIER;
  let low = HIGH_MULTIPLIER;
  for (let index = 0; index < text.length; index += 1) {
    high = Math.imul(high ^ text.charCodeAt(index), HIGH_MULTIPLIER);
    high ^= high >>> 15;
    low = Math.imul(low ^ high, LOW_MULTIPLIER);
    low ^= low >>> 13;
    high = (high + low) | 0;
  }
  return formatHex(high) + formatHex(low);
}
