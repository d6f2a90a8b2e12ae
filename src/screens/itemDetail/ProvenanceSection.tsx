export function ProvenanceSection(): null {
  return null;
}
