import type { CalendarDate } from '@/domain/dates/calendar';
import type { ParseResult } from '@/domain/parseResult';

import type { ColumnTarget, Field } from './fields';
import type { Ambiguity, Notation } from './notation';
import type { Column, Row } from './table';
import { createParseWarning, type CellReference, type ImportWarning } from './warnings';

export interface ImportDefaults {
  today: CalendarDate;
  defaultCurrency: string;
}

export interface MappedColumn extends Column {
  target: ColumnTarget;
  notation: Notation;
}

/** What every row of one table is read with. */
export interface TableContext extends ImportDefaults {
  headerRow: Row | null;
  columns: MappedColumn[];
  columnsByTarget: Map<ColumnTarget, MappedColumn>;
  answers: Notation;
}

/** The first cell that raised each ambiguity. */
export type AmbiguousCells = Partial<Record<Ambiguity, CellReference>>;

export const UNREADABLE: ParseResult<never> = createParseError('unreadable');

const ITEM_ID = /^[\w-]{1,64}$/;
/** Marks a cell as empty, so it needs no warning. Excel's accounting format shows 0 as "$ -". */
const PLACEHOLDER = /^(?:[$€£]?\s*[-–—?]+\s*€?|n\/?a|none|null|unknown)$/i;

/** A warning words the cause from `code`, so the error has no message for a form. */
export function createParseError(code: string): ParseResult<never> {
  return { ok: false, code, message: '' };
}

/** Reads the cells of one row by field, and tracks those that no field took, so that none is lost. */
export class RowReader {
  readonly context: TableContext;
  readonly row: Row;
  readonly warnings: ImportWarning[] = [];
  readonly ambiguousCells: AmbiguousCells = {};
  private readonly consumedTargets = new Set<ColumnTarget>(['omitted']);

  constructor(context: TableContext, row: Row) {
    this.context = context;
    this.row = row;
  }

  /** Returns the cell without consuming it. It is empty if no column has `field`. */
  peekText(field: Field): string {
    const column = this.context.columnsByTarget.get(field);
    return (column && this.row.cells[column.cellIndex]) ?? '';
  }

  readText(field: Field): string | null {
    this.consumedTargets.add(field);
    return this.peekText(field) || null;
  }

  /** Returns null for an empty cell, and for an unreadable one, which also gets a warning. */
  readValue<Value>(
    field: Field,
    valueName: string,
    parseText: (text: string) => ParseResult<Value>,
  ): Value | null {
    const text = this.peekText(field);
    if (text === '') return null;
    const result = parseText(text);
    if (result.ok) {
      this.consumedTargets.add(field);
      return result.value;
    }
    if (!PLACEHOLDER.test(text)) {
      this.warnings.push(createParseWarning(this.getCellReference(field), result.code, valueName));
    }
    return null;
  }

  /** Returns the item ID of a row that the app exported. Such a row holds text as it was stored. */
  getExportedItemId(): string | null {
    return ITEM_ID.test(this.peekText('itemId')) ? this.readText('itemId') : null;
  }

  /** Keeps a cell that was read in the remarks too, because it says more than its field holds. */
  keepInRemarks(field: Field): void {
    this.consumedTargets.delete(field);
  }

  /** Returns what the column of `field` settles. Otherwise raises the question and returns its answer. */
  resolveAmbiguity<Name extends Ambiguity>(field: Field, ambiguity: Name): Notation[Name] {
    const inferredValue = this.context.columnsByTarget.get(field)?.notation[ambiguity];
    if (inferredValue) return inferredValue;
    this.ambiguousCells[ambiguity] ??= this.getCellReference(field);
    return this.context.answers[ambiguity];
  }

  /** Returns "Heading: text" for each cell that no field took. */
  formatUnreadCells(): string[] {
    return this.context.columns.flatMap(({ target, heading, cellIndex }) => {
      const text = this.row.cells[cellIndex];
      if (!text || this.consumedTargets.has(target)) return [];
      return `${heading.replace(/:$/, '')}: ${text}`;
    });
  }

  private getCellReference(field: Field): CellReference {
    return { rowNumber: this.row.rowNumber, text: this.peekText(field) };
  }
}
