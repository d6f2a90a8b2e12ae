/** The outcome of parsing typed text. `message` is shown to the collector beside the field. */
export type ParseResult<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; code: ErrorCode; message: string };
