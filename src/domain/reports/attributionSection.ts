import {
  COMPARISON_RESULT_LABELS,
  FEATURE_TYPE_LABELS,
} from '@/domain/attribution/attributionTerms';
import { getLinkedCitations } from '@/domain/citations/citationReferences';
import { formatCitation } from '@/domain/citations/citationText';
import { omitEmptyFacts } from '@/domain/records/itemFacts';
import type { Citation, Comparison, ItemRecord, Photo } from '@/domain/records/types';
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
  const { unsigned, attributionConfidence } = record.item;
  const facts = omitEmptyFacts([
    ['Status', unsigned ? 'Unsigned or uncertain' : null],
    ['Confidence', attributionConfidence === 'Unknown' ? null : attributionConfidence],
  ]);
  // A linked citation comes first, because it has the page and number of this sheet.
  const citedWorks = [...getLinkedCitations(record, citations), ...citations];
  return renderSection('Attribution', [
    ...renderFactRows(facts),
    ...renderParagraphs(record.notes.attributionNotes),
    ...record.comparisons.map((comparison) => [
      renderComparison(comparison, citedWorks),
      renderComparisonPhotos(comparison, record.photos, imageUris),
    ]),
  ]);
}

function renderComparison(comparison: Comparison, citations: Citation[]): Html {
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

function renderComparisonPhotos(
  comparison: Comparison,
  photos: Photo[],
  imageUris: ImageUris,
): Html[] {
  const figures = [comparison.photoId, comparison.referencePhotoId]
    .flatMap((photoId) => photos.find(({ id }) => id === photoId) ?? [])
    .map((photo) => renderFigure(photo, imageUris));
  return renderFigureRows(figures);
}
