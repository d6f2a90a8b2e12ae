/** Formats the integer `value` with thousands separators: "10,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with its noun: "1 item", "2,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the `parts` that are present and not blank. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter((part) => part && part.trim() !== '').join(separator);
}

/** Joins the `parts` that are present as in a sentence: "a, b and c". */
export function formatList(parts: readonly (string | false)[]): string {
  const presentParts = parts.filter((part) => part !== false);
  return joinParts([presentParts.slice(0, -1).join(', '), presentParts.at(-1)], ' and ');
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}
