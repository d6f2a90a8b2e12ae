import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Page } from '@/domain/search/itemQuery';

const PAGE_SIZE = 20;

type PageReader<Row> = (page: Page) => Promise<Row[]>;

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

export function usePagedQuery<Row>(queryKey: QueryKey, readPage: PageReader<Row>): PagedQuery<Row> {
  const { data, isPlaceholderData, hasNextPage, fetchNextPage, isError, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => readPage({ offset: pageParam, limit: PAGE_SIZE }),
      initialPageParam: 0,
      getNextPageParam: (lastPage, pages) =>
        lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
      select: flattenPages<Row>,
      placeholderData: keepPreviousData,
    });
  const loadNextPage = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage, hasNextPage]);

  return { rows: data, isPlaceholderData, hasNextPage, loadNextPage, isError, refetch };
}

/** Loads the first page, so that `usePagedQuery` has its rows at the first render. */
export async function preloadFirstPage<Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  readPage: PageReader<Row>,
): Promise<void> {
  const rows = await readPage({ offset: 0, limit: PAGE_SIZE });
  queryClient.setQueryData<InfiniteData<Row[]>>(queryKey, { pages: [rows], pageParams: [0] });
}
