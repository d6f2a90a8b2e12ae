import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import type { Page } from '@/domain/search/itemQuery';

const PAGE_SIZE = 20;

export interface PagedQuery<Row> {
  /** Undefined until the first page loads. After a change of key, the previous rows stay until then. */
  rows: Row[] | undefined;
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  isError: boolean;
  refetch(): unknown;
}

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
  return {
    rows: query.data,
    isPlaceholderData: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    loadNextPage() {
      if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
    },
    isError: query.isError,
    refetch: query.refetch,
  };
}
