export function AttributionSection(): null {
  return null;
}
