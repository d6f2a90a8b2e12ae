import type { CollectionAggregates } from '@/domain/overview/collectionOverview';

export interface OverviewRepository {
  /** Returns a consistent snapshot of the counts and totals, without loading any record. */
  getAggregates(): Promise<CollectionAggregates>;
}
