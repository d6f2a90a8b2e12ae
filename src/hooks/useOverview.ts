import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildOverview, type CollectionOverview } from '@/domain/overview/collectionOverview';

import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

export function useOverview(): UseQueryResult<CollectionOverview> {
  const { overview } = useServiceContext().repositories;
  return useQuery({
    queryKey: queryKeys.overview,
    queryFn: async () => buildOverview(await overview.getAggregates()),
  });
}
