export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies `rewrites` in order, each to the result of the previous one. */
export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
