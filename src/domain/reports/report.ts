import type { CalendarDate } from '@/domain/dates/calendar';
import type { LengthUnit } from '@/domain/lengths/length';

import type { Html, HtmlContent } from './html';

/** A stored photo file, and the size at which a report inlines it. */
export interface ReportImage {
  fileName: string;
  maxEdgePx: number;
}

/** The data URI for the `fileName` of each ReportImage that could be read. */
export type ImageUris = ReadonlyMap<string, string>;

export interface RenderContext {
  imageUris: ImageUris;
  lengthUnit: LengthUnit;
  today: CalendarDate;
}

export interface Report {
  /** The file name without its extension. */
  baseName: string;
  images: ReportImage[];
  styles: Html[];
  renderBody(context: RenderContext): HtmlContent;
}
