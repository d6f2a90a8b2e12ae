import { useState, type ReactNode } from 'react';

import {
  getComparisonsWithPhotos,
  type ComparisonWithPhotos,
} from '@/domain/attribution/comparisons';
import { getCitationIds } from '@/domain/citations/citationReferences';
import { useCitations } from '@/hooks/useCitations';
import { useRecord } from '@/hooks/useRecordEditor';

import { ComparisonCard } from './ComparisonCard';
import { ComparisonSheet } from './ComparisonSheet';
import { ComparisonViewer } from './ComparisonViewer';

/** The card of each comparison, with the form and the viewer that a card opens. */
export function ComparisonList(): ReactNode {
  const record = useRecord();
  const citations = useCitations(getCitationIds(record));
  const [editedComparison, setEditedComparison] = useState<ComparisonWithPhotos | null>(null);
  const [viewedComparisonId, setViewedComparisonId] = useState<string | null>(null);
  const comparisons = getComparisonsWithPhotos(record);
  const viewedComparison = comparisons.find(({ id }) => id === viewedComparisonId);

  return (
    <>
      {comparisons.map((comparison) => (
        <ComparisonCard
          key={comparison.id}
          comparison={comparison}
          citation={citations.find(({ id }) => id === comparison.citationId)}
          onEdit={() => setEditedComparison(comparison)}
          onViewPhotos={() => setViewedComparisonId(comparison.id)}
        />
      ))}
      {editedComparison && (
        <ComparisonSheet comparison={editedComparison} onClose={() => setEditedComparison(null)} />
      )}
      {viewedComparison && (
        <ComparisonViewer
          comparison={viewedComparison}
          onClose={() => setViewedComparisonId(null)}
        />
      )}
    </>
  );
}
