import { useMemo, type ReactNode } from 'react';

import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { useItemRecord, useUpdateItem } from '@/hooks/useItems';
import { RecordContext, RecordEditorContext, type RecordEditor } from '@/hooks/useRecordEditor';

interface SavedRecordProviderProps {
  itemId: string;
  /** The title of the screen that shows while the record is loading or missing. */
  screenTitle: string | null;
  /** A whole Screen. It renders only when the record is loaded. */
  children: ReactNode;
}

export function SavedRecordProvider({
  itemId,
  screenTitle,
  children,
}: SavedRecordProviderProps): ReactNode {
  const query = useItemRecord(itemId);
  const saveUpdate = useUpdateItem();
  const editor = useMemo<RecordEditor>(
    () => ({
      isDraft: false,
      async applyUpdate(update) {
        await saveUpdate({ itemId, update });
      },
    }),
    [itemId, saveUpdate],
  );

  if (query.data === undefined) {
    return (
      <Screen title={screenTitle}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data === null) {
    return (
      <Screen title={screenTitle}>
        <ScrollPage>
          <EmptyState icon="map-outline" title="This sheet is no longer in your vault" />
        </ScrollPage>
      </Screen>
    );
  }
  return (
    <RecordEditorContext value={editor}>
      <RecordContext value={query.data}>{children}</RecordContext>
    </RecordEditorContext>
  );
}
