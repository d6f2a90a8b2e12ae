import type { ReactNode } from 'react';

import { AttributionCards } from '@/components/attribution/AttributionCards';
import { useAttributionActions } from '@/components/attribution/useAttributionActions';
import { SavedRecordProvider } from '@/components/record/SavedRecordProvider';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecordEditor';
import type { ScreenProps } from '@/navigation/routes';

const TITLE = 'Attribution';

export function AttributionScreen({ route }: ScreenProps<'Attribution'>): ReactNode {
  return (
    <SavedRecordProvider itemId={route.params.itemId} screenTitle={TITLE}>
      <AttributionWorkspace />
    </SavedRecordProvider>
  );
}

function AttributionWorkspace(): ReactNode {
  const [newestComparison] = useRecord().comparisons;
  const hasComparisons = newestComparison !== undefined;
  const { actions, overlays } = useAttributionActions();
  return (
    <Screen
      title={TITLE}
      actions={
        <IconButton icon="book-outline" label="Style guide" onPress={actions.openStyleGuide} />
      }
    >
      {/* A new key resets the scroll offset, so that an added comparison is in view. */}
      <ScrollPage key={newestComparison?.id} hasFloatingButton={hasComparisons}>
        <AttributionCards actions={actions} />
      </ScrollPage>
      {hasComparisons && (
        <FloatingAddButton label="Add a comparison" onPress={actions.startComparison} />
      )}
      {overlays}
    </Screen>
  );
}
