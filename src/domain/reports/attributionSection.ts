import { getAttributionFacts } from '@/domain/attribution/attributionFacts';
import {
  COMPARISON_RESULT_LABELS,
  FEATURE_TYPE_LABELS,
} from '@/domain/attribution/attributionTerms';
import {
  getComparisonsWithPhotos,
  getOwnPhotos,
  type ComparisonWithPhotos,
} from '@/domain/attribution/comparisons';
import { getLinkedCitations } from '@/domain/citations/citationReferences';
import { formatCitation } from '@/domain/citations/citationText';
import type { Citation, ItemRecord } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { renderFactRows, renderParagraphs, renderSection } from './blocks';
import { html, type Html } from './html';
import { renderFigure, renderFigureRows } from './photoBlocks';
import type { ImageUris } from './report';

export function renderAttribution(
  record: ItemRecord,
  citations: Citation[],
  imageUris: ImageUris,
): Html | null {
  // A linked citation comes first, because it has the page and number of this sheet.
  const citedWorks = [...getLinkedCitations(record, citations), ...citations];
  return renderSection('Attribution', [
    ...renderFactRows(getAttributionFacts(record.item)),
    ...renderParagraphs(record.notes.attributionNotes),
    ...getComparisonsWithPhotos(record).map((comparison) => [
      renderComparison(comparison, citedWorks),
      renderFigureRows(getOwnPhotos(comparison).map((photo) => renderFigure(photo, imageUris))),
    ]),
  ]);
}

function renderComparison(comparison: ComparisonWithPhotos, citations: Citation[]): Html {
  const { featureType, candidateMaker, result, observation, referenceText } = comparison;
  const citation = citations.find(({ id }) => id === comparison.citationId);
  const reference = joinParts([referenceText, citation && formatCitation(citation)], '; ');
  return html`
    <p class="comparison-heading">
      <strong>${joinParts([FEATURE_TYPE_LABELS[featureType], candidateMaker])}</strong>
      <span class="label ${result}">${COMPARISON_RESULT_LABELS[result]}</span>
    </p>
    ${renderParagraphs(observation)}
    ${reference && html`<p class="note">Compared with ${reference}</p>`}
  `;
}
