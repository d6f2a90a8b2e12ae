import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/serviceContext';

import { refreshReminder } from './refreshReminder';

/** Returns a client for local data. Every mutation ends in `handleWrite`. */
export function createQueryClient(context: ServiceContext): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({ onSuccess: handleWrite, onError: handleWrite }),
  });

  function handleWrite(): void {
    // Removed and not only invalidated, so that a screen never opens on outdated data.
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    queryClient.invalidateQueries();
    // Not awaited, so that scheduling never delays a save.
    refreshReminder(context, queryClient);
  }

  return queryClient;
}
