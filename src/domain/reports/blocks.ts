import { splitIntoBatches } from '@/domain/arrays';
import { formatCalendarDate, type CalendarDate } from '@/domain/dates/calendar';
import type { Fact } from '@/domain/records/itemFacts';

import { html, type Html, type HtmlContent } from './html';

const FACTS_PER_ROW = 3;
const MAX_COLUMN_VALUE_LENGTH = 48;

export const ORNAMENT = html`<div class="ornament"><span></span></div>`;

export function renderMasthead(label: string, today: CalendarDate): Html {
  return html`<div class="masthead">
    <span>${label}</span><span>${formatCalendarDate(today)}</span>
  </div>`;
}

/**
 * Returns null when `blocks` has no content. A page breaks only between blocks. The heading is
 * part of the first block, because WebKit ignores `break-after: avoid`.
 */
export function renderSection(heading: string, blocks: HtmlContent[]): Html | null {
  const [firstBlock, ...otherBlocks] = blocks.filter(Boolean);
  if (!firstBlock) return null;
  return html`<section>
    <div class="first-block block">
      <h3>${heading}</h3>
      ${firstBlock}
    </div>
    ${otherBlocks.map((block) => html`<div class="block">${block}</div>`)}
  </section>`;
}

/** Returns rows of the facts that fit a column, then one row for each longer fact. */
export function renderFactRows(facts: Fact[]): Html[] {
  const shortFacts = facts.filter(({ value }) => value.length <= MAX_COLUMN_VALUE_LENGTH);
  const longFacts = facts.filter((fact) => !shortFacts.includes(fact));
  return [
    ...splitIntoBatches(shortFacts, FACTS_PER_ROW).map(
      (row) => html`<dl class="columns">${row.map(renderFact)}</dl>`,
    ),
    ...longFacts.map((fact) => html`<dl>${renderFact(fact)}</dl>`),
  ];
}

function renderFact({ label, value }: Fact): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${renderParagraphs(value)}</dd>
  </div>`;
}

/** Returns one paragraph for each line of `text` that is not blank. */
export function renderParagraphs(text: string | null): Html[] {
  const lines = text?.split('\n').filter((line) => line.trim() !== '') ?? [];
  return lines.map((line) => html`<p>${line}</p>`);
}

/** Returns one entry of a history, with its date in the last column. */
export function renderDatedEntry(dateLabel: string | null, content: Html): Html {
  return html`<div class="dated-entry">
    <div>${content}</div>
    <p class="entry-date">${dateLabel}</p>
  </div>`;
}
