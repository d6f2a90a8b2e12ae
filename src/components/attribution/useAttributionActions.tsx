import { useState, type ReactNode } from 'react';

import { createEmptyComparison } from '@/domain/attribution/comparisonForm';
import type { ComparisonWithPhotos } from '@/domain/attribution/comparisons';
import { useServiceContext } from '@/hooks/useServiceContext';

import { ComparisonSheet } from './ComparisonSheet';
import { StyleGuide } from './StyleGuide';

export interface AttributionActions {
  startComparison(): void;
  openStyleGuide(): void;
}

/** Returns the actions and the overlays that they open, which the caller must render. */
export function useAttributionActions(): { actions: AttributionActions; overlays: ReactNode } {
  const { generateId } = useServiceContext();
  const [newComparison, setNewComparison] = useState<ComparisonWithPhotos | null>(null);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return {
    actions: {
      startComparison: () => setNewComparison(createEmptyComparison(generateId())),
      openStyleGuide: () => setIsGuideOpen(true),
    },
    overlays: (
      <>
        {newComparison && (
          <ComparisonSheet comparison={newComparison} onClose={() => setNewComparison(null)} />
        )}
        {isGuideOpen && <StyleGuide onClose={() => setIsGuideOpen(false)} />}
      </>
    ),
  };
}
