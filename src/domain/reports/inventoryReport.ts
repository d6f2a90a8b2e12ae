import { formatGrade } from '@/domain/condition/grades';
import { formatIsoDate, type CalendarDate } from '@/domain/dates/calendar';
import { formatMoney, sumByCurrency, type Money } from '@/domain/money/money';
import { describeUncountedItems, getTotalFacts } from '@/domain/overview/overviewText';
import { formatCount, joinParts } from '@/domain/text/wording';

import { BASE_STYLES } from './baseStyles';
import { ORNAMENT, renderFactRows, renderMasthead, renderSection } from './blocks';
import { html, type Html, type HtmlContent } from './html';
import {
  canIncludeThumbnails,
  sortByInventoryNumber,
  type InventoryEntry,
} from './inventoryEntries';
import { INVENTORY_STYLES } from './inventoryStyles';
import type { ImageUris, RenderContext, Report } from './report';

/** About 220 dpi at the printed size. */
const THUMBNAIL_EDGE_PX = 160;

interface Column {
  className: string;
  heading: string;
  /** Returns a falsy value when `entry` has nothing for this column. */
  renderCell(entry: InventoryEntry): HtmlContent;
}

/** Prints every field of `entries`: build them from the results of `redactRecord`. */
export function buildInventoryReport(entries: InventoryEntry[], today: CalendarDate): Report {
  const thumbnailNames = canIncludeThumbnails(entries.length)
    ? entries.flatMap((entry) => entry.thumbnailName ?? [])
    : [];
  return {
    baseName: `Platemark inventory ${formatIsoDate(today)}`,
    images: thumbnailNames.map((fileName) => ({ fileName, maxEdgePx: THUMBNAIL_EDGE_PX })),
    styles: [BASE_STYLES, INVENTORY_STYLES],
    renderBody: (context) => renderBody(sortByInventoryNumber(entries), context),
  };
}

function renderBody(entries: InventoryEntry[], { imageUris, today }: RenderContext): HtmlContent {
  const columns = getColumns(imageUris).filter((column) => entries.some(column.renderCell));
  const valuations = entries.flatMap((entry) => entry.valuation ?? []);
  const pricesPaid = entries.flatMap((entry) => entry.pricePaid ?? []);
  return [
    renderMasthead('Inventory', today),
    html`<header>
      <h1>Inventory of the Collection</h1>
      <p class="subtitle">${formatCount(entries.length, 'item')}</p>
      ${ORNAMENT}
    </header>`,
    renderTotals('Valuation', valuations, entries.length),
    renderTotals('Price Paid', pricesPaid, entries.length),
    html`<div class="column-headings">${renderRow(columns, (column) => column.heading)}</div>`,
    entries.map((entry) => renderRow(columns, (column) => column.renderCell(entry))),
  ];
}

function renderTotals(heading: string, amounts: Money[], itemCount: number): Html | null {
  if (amounts.length === 0) return null;
  const totals = sumByCurrency(amounts);
  const footnote = describeUncountedItems(itemCount, totals, heading.toLowerCase());
  return renderSection(heading, [
    ...renderFactRows(getTotalFacts(totals)),
    footnote && html`<p class="note">${footnote}</p>`,
  ]);
}

/** A block and not a table row, which WebKit splits across pages despite `break-inside`. */
function renderRow(columns: Column[], getContent: (column: Column) => HtmlContent): Html {
  const cells = columns.map(
    (column) => html`<div class="${column.className}">${getContent(column)}</div>`,
  );
  return html`<div class="row">${cells}</div>`;
}

/** The headings are printed once, so each cell must be clear without its heading. */
function getColumns(imageUris: ImageUris): Column[] {
  return [
    {
      className: 'thumbnail',
      heading: '',
      renderCell: (entry) => renderThumbnail(entry, imageUris),
    },
    { className: 'number', heading: 'No.', renderCell: (entry) => entry.inventoryNumber },
    { className: 'description', heading: 'Title, maker and date', renderCell: renderDescription },
    { className: 'size', heading: 'Size, h × w', renderCell: renderSize },
    { className: 'grade', heading: 'Grade', renderCell: (entry) => formatGrade(entry.grade) },
    { className: 'amounts', heading: 'Amount', renderCell: renderAmounts },
  ];
}

function renderThumbnail({ thumbnailName }: InventoryEntry, imageUris: ImageUris): HtmlContent {
  const imageUri = thumbnailName && imageUris.get(thumbnailName);
  return imageUri && html`<img src="${imageUri}" alt="" />`;
}

function renderDescription(entry: InventoryEntry): HtmlContent {
  return [
    html`<strong>${entry.title}</strong>`,
    html`<p>${joinParts([entry.makerLabel, entry.dateLabel])}</p>`,
    entry.physicalLocation && html`<p class="note">Kept in: ${entry.physicalLocation}</p>`,
  ];
}

function renderSize({ size }: InventoryEntry): HtmlContent {
  return size && [size.value, html`<p class="note">${size.label}</p>`];
}

function renderAmounts({ valuation, pricePaid }: InventoryEntry): HtmlContent {
  if (!valuation && !pricePaid) return null;
  return [
    valuation && html`<p><span class="note">valued</span> ${formatMoney(valuation)}</p>`,
    pricePaid && html`<p><span class="note">paid</span> ${formatMoney(pricePaid)}</p>`,
  ];
}
