import { getSheetPhotos, isSheetSide } from '@/domain/photos/photoRoles';
import { getEditionFacts, getIdentificationFacts, getMakerFacts } from '@/domain/records/itemFacts';
import { formatDateOrEra, formatMakerByline } from '@/domain/records/itemLabels';
import type { Citation, Item, ItemRecord } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { renderAttribution } from './attributionSection';
import { BASE_STYLES } from './baseStyles';
import {
  ORNAMENT,
  renderFactRows,
  renderMasthead,
  renderParagraphs,
  renderSection,
} from './blocks';
import { renderConditionReport } from './conditionReport';
import { html, type Html, type HtmlContent } from './html';
import { renderFigure, renderFigureRows, renderLargePhoto } from './photoBlocks';
import { renderProvenance, renderReferences, renderValuation } from './provenanceSections';
import type { RenderContext, Report } from './report';
import { SHEET_STYLES } from './sheetStyles';

/** About 200 dpi across the page. */
const LARGE_IMAGE_EDGE_PX = 1400;
const SMALL_IMAGE_EDGE_PX = 720;
const MAX_LARGE_TITLE_LENGTH = 90;
/** At 4 bytes per character, the file name stays below the limit of 255 bytes. */
const MAX_FILE_TITLE_LENGTH = 56;

/** Prints every field of `record`: pass the result of `redactRecord`. */
export function buildSheetReport(record: ItemRecord, citations: Citation[]): Report {
  const [coverPhoto] = getSheetPhotos(record.photos);
  return {
    baseName: joinParts([formatFileTitle(record.item.title), 'Sheet report'], ' - '),
    images: record.photos.map((photo) => ({
      fileName: photo.fileName,
      maxEdgePx:
        photo === coverPhoto || isSheetSide(photo.role) ? LARGE_IMAGE_EDGE_PX : SMALL_IMAGE_EDGE_PX,
    })),
    styles: [BASE_STYLES, SHEET_STYLES],
    renderBody: (context) => renderBody(record, citations, context),
  };
}

/** Keeps only letters and digits, which every file system and mail program accepts. */
function formatFileTitle(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join(' ')).slice(0, MAX_FILE_TITLE_LENGTH).join('').trimEnd();
}

function renderBody(
  record: ItemRecord,
  citations: Citation[],
  context: RenderContext,
): HtmlContent {
  const { item } = record;
  const { imageUris, lengthUnit, today } = context;
  const [coverPhoto, ...otherPhotos] = getSheetPhotos(record.photos);
  const coverUri = coverPhoto && imageUris.get(coverPhoto.fileName);
  // The heading shows the full title.
  const identificationFacts = getIdentificationFacts({ ...item, fullTitle: null }, lengthUnit);
  const otherFigures = otherPhotos.map((photo) => renderFigure(photo, imageUris));
  return [
    renderMasthead('Sheet Report', today),
    coverUri && html`<div class="cover">${renderLargePhoto(coverPhoto, coverUri)}</div>`,
    renderHeading(item),
    renderSection('Identification', renderFactRows(identificationFacts)),
    renderSection('Makers', renderFactRows(getMakerFacts(item))),
    renderAttribution(record, citations, imageUris),
    renderSection('Edition', renderFactRows(getEditionFacts(item))),
    renderProvenance(record.provenanceEntries, today),
    renderValuation(item.valuation, today),
    renderReferences(record, citations),
    renderSection('Remarks', renderParagraphs(record.notes.remarks)),
    renderSection('Further Views', renderFigureRows(otherFigures)),
    renderConditionReport(record, context),
  ];
}

function renderHeading(item: Item): Html {
  const maker = formatMakerByline(item);
  const imprint = joinParts([item.publicationPlace, formatDateOrEra(item)], ', ');
  return html`<header>
    ${maker && html`<p class="maker">${maker}</p>`}
    <h1 class="${item.title.length > MAX_LARGE_TITLE_LENGTH && 'long-title'}">${item.title}</h1>
    ${item.fullTitle && html`<p class="full-title"><em>${item.fullTitle}</em></p>`}
    ${imprint && html`<p class="subtitle">${imprint}</p>`} ${ORNAMENT}
  </header>`;
}
