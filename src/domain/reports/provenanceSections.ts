import { getLinkedCitations } from '@/domain/citations/citationReferences';
import { formatCitationLocator } from '@/domain/citations/citationText';
import type { CalendarDate } from '@/domain/dates/calendar';
import { formatEntryDate } from '@/domain/dates/entryDate';
import { formatMoney } from '@/domain/money/money';
import type { Citation, ItemRecord, ProvenanceEntry, Valuation } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { renderDatedEntry, renderParagraphs, renderSection } from './blocks';
import { html, type Html } from './html';

export function renderProvenance(entries: ProvenanceEntry[], today: CalendarDate): Html | null {
  const blocks = entries.map(({ source, date, price, notes, isAcquisition }) => {
    const purchase = joinParts([
      isAcquisition && 'Acquired by the present owner',
      price && formatMoney(price),
    ]);
    return renderDatedEntry(
      date && formatEntryDate(date, today),
      html`<p>${source}</p>
        <div class="note">${renderParagraphs(purchase)} ${renderParagraphs(notes)}</div>`,
    );
  });
  return renderSection('Provenance', blocks);
}

export function renderValuation(valuation: Valuation | null, today: CalendarDate): Html | null {
  if (!valuation) return null;
  const dateLabel = valuation.date && formatEntryDate(valuation.date, today);
  return renderSection('Valuation', [
    renderDatedEntry(dateLabel, html`<p>${formatMoney(valuation)}</p>`),
  ]);
}

export function renderReferences(record: ItemRecord, citations: Citation[]): Html | null {
  return renderSection('References', getLinkedCitations(record, citations).map(renderCitation));
}

function renderCitation(citation: Citation): Html {
  const { author, work, year } = citation;
  const details = joinParts([year?.toString(), formatCitationLocator(citation)], ', ');
  return html`<p>${author && `${author}, `}<em>${work}</em>${details && `, ${details}`}</p>`;
}
