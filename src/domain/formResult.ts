/** The message for each invalid field of a form, in the collector's words. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

/** The outcome of validating the typed `Values` of a form into a `Result`. */
export type FormResult<Values, Result> =
  { ok: true; value: Result } | { ok: false; errors: FormErrors<Values> };
