import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ItemRecord, RecordUpdate } from '@/domain/records/types';
import { useAppNavigation } from '@/navigation/routes';
import { deleteItems, updateItem } from '@/services/itemService';
import type { ServiceContext } from '@/services/serviceContext';
import { showErrorToast } from '@/stores/toastStore';

import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

function getRecordQuery(
  { repositories }: ServiceContext,
  itemId: string,
): UseQueryOptions<ItemRecord | null> {
  return {
    queryKey: queryKeys.itemRecord(itemId),
    queryFn: () => repositories.items.getRecord(itemId),
  };
}

/** The data is null when the item does not exist. */
export function useItemRecord(itemId: string): UseQueryResult<ItemRecord | null> {
  return useQuery(getRecordQuery(useServiceContext(), itemId));
}

/** Reads the record before it navigates, so that Detail mounts once, with its content. */
export function useOpenItem(): (itemId: string) => Promise<void> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  return useCallback(
    async (itemId) => {
      await queryClient.prefetchQuery(getRecordQuery(context, itemId));
      navigation.navigate('ItemDetail', { itemId });
    },
    [context, navigation, queryClient],
  );
}

interface ItemUpdate {
  itemId: string;
  update: RecordUpdate;
}

export function useUpdateItem(): (itemUpdate: ItemUpdate) => Promise<ItemRecord> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ itemId, update }: ItemUpdate) => updateItem(context, itemId, update),
    onSuccess: (record) => queryClient.setQueryData(queryKeys.itemRecord(record.item.id), record),
  }).mutateAsync;
}

export function useDeleteItems(): (itemIds: string[]) => Promise<void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (itemIds: string[]) => deleteItems(context, itemIds) })
    .mutateAsync;
}

function toggleFavorite(record: ItemRecord): ItemRecord {
  return { ...record, item: { ...record.item, favorite: !record.item.favorite } };
}

export function useToggleFavorite(): (itemId: string) => void {
  const { playHaptic } = useServiceContext();
  const saveUpdate = useUpdateItem();
  return useCallback(
    (itemId) => {
      playHaptic('selection');
      saveUpdate({ itemId, update: toggleFavorite }).catch(showErrorToast);
    },
    [playHaptic, saveUpdate],
  );
}
