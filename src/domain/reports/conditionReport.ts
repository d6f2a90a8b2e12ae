import { sortConservationEntries } from '@/domain/condition/conservation';
import { formatDefectList } from '@/domain/condition/defects';
import { formatGrade, GRADES } from '@/domain/condition/grades';
import { formatTimestamp, type CalendarDate } from '@/domain/dates/calendar';
import { formatEntryDate } from '@/domain/dates/entryDate';
import { getDefectMarkers, type DefectMarker } from '@/domain/photos/markers';
import {
  findSheetPhoto,
  getDefectPhotos,
  PHOTO_ROLE_LABELS,
  SHEET_SIDES,
  type SheetSide,
} from '@/domain/photos/photoRoles';
import { omitEmptyFacts, type Fact } from '@/domain/records/itemFacts';
import type { Condition, ConservationEntry, ItemRecord, Photo } from '@/domain/records/types';

import {
  ORNAMENT,
  renderDatedEntry,
  renderFactRows,
  renderParagraphs,
  renderSection,
} from './blocks';
import { html, type Html } from './html';
import { getPhotoLabel, renderFigure, renderFigureRows, renderLargePhoto } from './photoBlocks';
import type { ImageUris, RenderContext } from './report';

/** Returns null when nothing is recorded about the condition of `record`. */
export function renderConditionReport(
  record: ItemRecord,
  { imageUris, today }: RenderContext,
): Html | null {
  const { item, condition, photos, conservationEntries } = record;
  const defectList = formatDefectList([...condition.defects, ...condition.unscoredDefects]);
  const [firstSection, ...otherSections] = [
    renderSection('Grade', [
      renderGradeScale(condition),
      ...renderFactRows(getOverrideFacts(condition)),
    ]),
    renderSection('Defects', renderParagraphs(defectList)),
    renderSection('Paper', renderParagraphs(condition.paperNotes)),
    renderSection('Watermark', renderParagraphs(condition.watermark)),
    renderSection(
      'Damage Map',
      SHEET_SIDES.map((side) => renderDamageMap(side, photos, imageUris)),
    ),
    renderSection('Photographs', renderDefectPhotos(photos, imageUris)),
    renderSection(
      'Conservation',
      sortConservationEntries(conservationEntries, today).map((entry) =>
        renderTreatment(entry, today),
      ),
    ),
  ].filter(Boolean);
  if (!firstSection) return null;

  return html`
    <div class="condition-opening">
      <header>
        <h2>Condition Report</h2>
        <p class="subtitle">${item.title}</p>
        ${ORNAMENT}
      </header>
      ${firstSection}
    </div>
    ${otherSections}
  `;
}

function renderGradeScale({ finalGrade, gradedAt }: Condition): Html | null {
  if (!finalGrade) return null;
  const steps = GRADES.map((grade) =>
    grade === finalGrade
      ? html`<li class="selected" style="background: var(--${grade})">${formatGrade(grade)}</li>`
      : html`<li>${formatGrade(grade)}</li>`,
  );
  return html`
    <ol class="grade-scale">
      ${steps}
    </ol>
    <p>
      Graded <strong>${formatGrade(finalGrade)}</strong> in the owner’s
      judgment${gradedAt && `, ${formatTimestamp(gradedAt)}`}.
    </p>
  `;
}

function getOverrideFacts({ suggestedGrade, overrideReason }: Condition): Fact[] {
  if (!overrideReason) return [];
  return omitEmptyFacts([
    ['The checklist suggests', suggestedGrade && formatGrade(suggestedGrade)],
    ['Reason for the grade', overrideReason],
  ]);
}

function renderDamageMap(side: SheetSide, photos: Photo[], imageUris: ImageUris): Html | null {
  const sheetPhoto = findSheetPhoto(photos, side);
  const imageUri = sheetPhoto && imageUris.get(sheetPhoto.fileName);
  const markers = getDefectMarkers(photos).filter((marker) => marker.side === side);
  if (!imageUri || markers.length === 0) return null;
  return html`
    <p class="label">${PHOTO_ROLE_LABELS[side]}</p>
    <div class="damage-map">
      ${renderLargePhoto(sheetPhoto, imageUri, markers.map(renderMarker))}
    </div>
    <ol class="legend">
      ${markers.map(renderLegendEntry)}
    </ol>
  `;
}

function renderMarker({ number, x, y }: DefectMarker): Html {
  const position = `left: ${(x * 100).toFixed(1)}%; top: ${(y * 100).toFixed(1)}%`;
  return html`<span class="marker" style="${position}">${number}</span>`;
}

function renderLegendEntry({ number, photo }: DefectMarker): Html {
  return html`<li><span class="marker">${number}</span> ${getPhotoLabel(photo)}</li>`;
}

function renderDefectPhotos(photos: Photo[], imageUris: ImageUris): Html[] {
  const markers = getDefectMarkers(photos);
  const figures = getDefectPhotos(photos).map((photo) =>
    renderFigure(photo, imageUris, markers.find((marker) => marker.photo === photo)?.number),
  );
  return renderFigureRows(figures);
}

function renderTreatment(
  { date, work, conservator }: ConservationEntry,
  today: CalendarDate,
): Html {
  return renderDatedEntry(
    date && formatEntryDate(date, today),
    html`${renderParagraphs(work)}
      <p class="note">${conservator}</p>`,
  );
}
