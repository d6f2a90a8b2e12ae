export function CitationDetailScreen(): null {
  return null;
}
