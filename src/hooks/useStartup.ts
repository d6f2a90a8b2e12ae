import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { ItemQuery } from '@/domain/search/itemQuery';
import type { AppDependencies } from '@/platform/appDependencies';
import type { Repositories } from '@/repositories/repositories';
import type { Launch } from '@/services/launchCleanup';
import { recoverPendingPhotos } from '@/services/photos/photoImportService';
import type { ServiceContext } from '@/services/serviceContext';
import { showErrorToast } from '@/stores/toastStore';

import { createQueryClient } from './createQueryClient';
import { queryKeys } from './queryKeys';
import { preloadFirstPage } from './usePagedQuery';

interface StartedApp {
  context: ServiceContext;
  queryClient: QueryClient;
  launch: Launch;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; app: StartedApp };

/** Loads the fonts, and opens and migrates the database. A failure changes no data. */
export function useStartup(dependencies: AppDependencies): {
  state: StartupState;
  retryStartup: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    // Waits for the fonts in either case, because the failure screen uses them too.
    Promise.allSettled([
      openApp(dependencies),
      loadFonts({ ...FONT_ASSETS, ...Ionicons.font }),
    ]).then(([result]) =>
      setState(
        result.status === 'fulfilled'
          ? { status: 'ready', app: result.value }
          : { status: 'failed', error: result.reason },
      ),
    );
  }, [dependencies, isLoading]);

  return { state, retryStartup: () => setState({ status: 'loading' }) };
}

async function openApp({ openDatabase, ...adapters }: AppDependencies): Promise<StartedApp> {
  const launchTime = adapters.getCurrentTime();
  const { repositories, isNewDatabase } = await openDatabase();
  const context = { ...adapters, repositories };
  // Before the first screen, so that a draft is never opened without its pending photo.
  await recoverPendingPhotos(context).catch(showErrorToast);

  const queryClient = createQueryClient(context);
  await preloadDashboard(queryClient, repositories);
  return { context, queryClient, launch: { launchTime, isNewDatabase } };
}

/** Reads what the Dashboard shows, so that its first render is complete. */
async function preloadDashboard(
  queryClient: QueryClient,
  repositories: Repositories,
): Promise<void> {
  const { search, drafts } = repositories;
  const settings = await repositories.settings.getSettings();
  const query: ItemQuery = { filter: 'all', searchText: '', sort: settings.dashboardSort };
  queryClient.setQueryData(queryKeys.settings, settings);
  queryClient.setQueryData(queryKeys.filterCounts, await search.getFilterCounts());
  queryClient.setQueryData(queryKeys.drafts, await drafts.listDrafts());
  await preloadFirstPage(queryClient, queryKeys.itemSummaries(query), (page) =>
    search.listSummaries(query, page),
  );
}
