import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { AppDependencies } from '@/platform/appDependencies';
import type { Launch } from '@/services/launchCleanup';
import { recoverPendingPhotos } from '@/services/photos/photoImportService';
import type { ServiceContext } from '@/services/serviceContext';
import { showErrorToast } from '@/stores/toastStore';

import { createQueryClient } from './createQueryClient';
import { queryKeys } from './queryKeys';

export interface StartedApp {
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
  queryClient.setQueryData(queryKeys.settings, await repositories.settings.getSettings());
  queryClient.setQueryData(queryKeys.filterCounts, await repositories.search.getFilterCounts());
  return { context, queryClient, launch: { launchTime, isNewDatabase } };
}
