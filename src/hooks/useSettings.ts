import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import type { Settings } from '@/domain/records/types';
import { showErrorToast } from '@/stores/toastStore';

import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

/** Startup loads the settings, so they are available at the first render. */
export function useSettings(): Settings {
  const { repositories } = useServiceContext();
  const query = useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => repositories.settings.getSettings(),
  });
  return query.data ?? DEFAULT_SETTINGS;
}

/** The change shows at once. When the write fails, it reverts and a toast says why. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { repositories } = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => repositories.settings.updateSettings(changes),
    onMutate(changes) {
      // A read that is under way would replace the change with the older stored value.
      queryClient.cancelQueries({ queryKey: queryKeys.settings });
      queryClient.setQueryData<Settings>(
        queryKeys.settings,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onError: showErrorToast,
  }).mutate;
}
