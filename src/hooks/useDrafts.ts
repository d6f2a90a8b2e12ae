import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { hasDraftChanges } from '@/domain/editor/draftValidation';
import type { EditorDraft } from '@/domain/editor/editorDraft';
import type { ItemRecord } from '@/domain/records/types';
import { discardDraft, loadDraft, saveDraft, type LoadedDraft } from '@/services/draftService';
import { showErrorToast } from '@/stores/toastStore';

import { queryKeys } from './queryKeys';
import { useServiceContext, useToday } from './useServiceContext';

export function useUnfinishedDrafts(): EditorDraft[] {
  const { repositories } = useServiceContext();
  const today = useToday();
  const query = useQuery({
    queryKey: queryKeys.drafts,
    queryFn: () => repositories.drafts.listDrafts(),
  });
  return (query.data ?? []).filter((draft) => hasDraftChanges(draft, today));
}

/** Loads once for each opening of the editor, which then owns the draft. */
export function useInitialDraft(itemId: string): UseQueryResult<LoadedDraft> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.initialDraft(itemId),
    queryFn: () => loadDraft(context, itemId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSaveDraft(): (draft: EditorDraft) => Promise<ItemRecord> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: EditorDraft) => saveDraft(context, draft),
    onSuccess: (record) => queryClient.setQueryData(queryKeys.itemRecord(record.item.id), record),
  }).mutateAsync;
}

export function useDiscardDraft(): (itemId: string) => void {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (itemId: string) => discardDraft(context, itemId),
    onError: showErrorToast,
  }).mutate;
}
