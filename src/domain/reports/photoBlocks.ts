import { splitIntoBatches } from '@/domain/arrays';
import { DEFECT_LABELS } from '@/domain/condition/defects';
import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';

import { html, type Html } from './html';
import type { ImageUris } from './report';

const FIGURES_PER_ROW = 2;

export function getPhotoLabel({ defectTag, role }: Photo): string {
  return defectTag ? DEFECT_LABELS[defectTag] : PHOTO_ROLE_LABELS[role];
}

/** Returns `photo` in a box of its own aspect ratio, in which `markers` are positioned. */
export function renderLargePhoto(photo: Photo, imageUri: string, markers: Html[] = []): Html {
  const style = `--aspect-ratio: ${(photo.width / photo.height).toFixed(3)}`;
  return html`<div class="large-photo" style="${style}">
    <img src="${imageUri}" alt="" />${markers}
  </div>`;
}

/** An unreadable photo keeps its caption, which a marker on the damage map can refer to. */
export function renderFigure(photo: Photo, imageUris: ImageUris, markerNumber?: number): Html {
  const imageUri = imageUris.get(photo.fileName);
  return html`<figure>
    <div class="mount">
      ${imageUri ? html`<img src="${imageUri}" alt="" />` : html`<em>Photo unavailable</em>`}
    </div>
    <figcaption>
      <p class="label">
        ${markerNumber && html`<span class="marker">${markerNumber}</span>`} ${getPhotoLabel(photo)}
      </p>
      ${photo.caption}
    </figcaption>
  </figure>`;
}

export function renderFigureRows(figures: Html[]): Html[] {
  return splitIntoBatches(figures, FIGURES_PER_ROW).map(
    (row) => html`<div class="figures">${row}</div>`,
  );
}
