import { formatCount } from '@/domain/text/wording';

export function formatCitationUsage(itemCount: number): string {
  return itemCount === 0 ? 'Not used by any item yet' : `Used by ${formatCount(itemCount, 'item')}`;
}

export function describeCitationDeletion(work: string, itemCount: number): string {
  if (itemCount === 0) return `“${work}” will be deleted from your library. No item uses it.`;
  const links = itemCount === 1 ? 'that link' : 'those links';
  return `“${work}” is used by ${formatCount(itemCount, 'item')}. Deleting it removes ${links}. Comparisons keep their reference as text.`;
}
