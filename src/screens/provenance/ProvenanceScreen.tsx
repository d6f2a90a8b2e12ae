export function ProvenanceScreen(): null {
  return null;
}
