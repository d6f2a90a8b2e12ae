export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

export function buildOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
