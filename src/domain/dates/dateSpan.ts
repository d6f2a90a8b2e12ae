/** What a date expression states, before validation. A single year has `yearFrom === yearTo`. */
export interface DateSpan {
  yearFrom: number;
  yearTo: number;
  month?: number;
  day?: number;
  /** Set when the expression names a century. */
  century?: number;
}
