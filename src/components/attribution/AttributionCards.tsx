import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { EmptyState } from '@/components/ui/PageStates';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';

import { AttributionStatusCard } from './AttributionStatusCard';
import { ComparisonList } from './ComparisonList';
import { EvidenceCard } from './EvidenceCard';
import type { AttributionActions } from './useAttributionActions';

/** The column of cards that the workspace and the editor's Attribution step share. */
export function AttributionCards({ actions }: { actions: AttributionActions }): ReactNode {
  const { comparisons } = useRecord();
  const { isDraft } = useRecordEditor();
  return (
    <>
      <AttributionStatusCard />
      {comparisons.length > 0 ? (
        <>
          <EvidenceCard />
          {isDraft && <AttributionButtons actions={actions} />}
        </>
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title="Who made this sheet?"
          message="Compare its cartouche, border or printing with a known example. The evidence for each maker adds up here."
        >
          <AttributionButtons actions={actions} />
        </EmptyState>
      )}
      <ComparisonList />
    </>
  );
}

function AttributionButtons({ actions }: { actions: AttributionActions }): ReactNode {
  // In the editor, Save is the primary action.
  const variant = useRecordEditor().isDraft ? 'secondary' : 'primary';
  return (
    <View className="gap-1">
      <Button
        variant={variant}
        icon="add"
        label="Add a comparison"
        onPress={actions.startComparison}
      />
      <LinkButton
        icon="book-outline"
        label="Browse the style guide"
        onPress={actions.openStyleGuide}
      />
    </View>
  );
}
