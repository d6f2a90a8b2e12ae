export function ProvenanceStep(): null {
  return null;
}
