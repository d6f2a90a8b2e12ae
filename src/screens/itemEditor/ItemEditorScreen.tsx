import { useState, type ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/PageStates';
import { Screen } from '@/components/ui/Screen';
import { useInitialDraft } from '@/hooks/useDrafts';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/navigation/routes';

import { EditorForm } from './EditorForm';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const { generateId } = useServiceContext();
  const { section = 'identification', focusedField } = route.params;
  const [itemId] = useState(() => route.params.itemId ?? generateId());
  const query = useInitialDraft(itemId);
  const isNewItem = query.data?.draft.isNewItem ?? !route.params.itemId;

  return (
    <Screen title={isNewItem ? 'New Sheet' : 'Edit Sheet'} backButton="close">
      {query.data ? (
        <EditorForm loadedDraft={query.data} initialStep={{ section, focusedField }} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
