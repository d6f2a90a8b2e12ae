import isEqual from 'fast-deep-equal';

import type { ItemRecord } from '@/domain/records/types';

import type { ImportSetup } from './importSetup';
import { inferNotation } from './notation';
import { readRecord } from './readRecord';
import { hashCells } from './rowHash';
import {
  RowReader,
  type AmbiguousCells,
  type ImportDefaults,
  type TableContext,
} from './rowReader';
import { countFilledCells, listHeaderCandidates, type Row, type Table } from './table';
import { isTotalLabel } from './totalLabel';
import { createRowWarning, type ImportWarning, type RowWarningCode } from './warnings';

/** What an import would do. Nothing is written to make one. */
export interface ImportPlan {
  /** The new items. Each needs `finishRecord`. */
  records: ItemRecord[];
  /** The number of rows whose item is already in the collection. */
  existingCount: number;
  /** Those about rows that are not imported come first. */
  warnings: ImportWarning[];
  /** The questions for the user, answered or not. */
  ambiguousCells: AmbiguousCells;
}

/** The keys by which a row matches an item of the collection. */
export interface ExistingKeys {
  itemIds: ReadonlySet<string>;
  rowHashes: ReadonlySet<string>;
}

/** A row above the header with no more cells than this is a caption: "Exported, 4 May 2026". */
const MAX_CAPTION_CELL_COUNT = 2;
const PUNCTUATION_ONLY = /^[-=_*#`~.]+$/;

function createTableContext(
  { table, mapping, answers }: ImportSetup,
  defaults: ImportDefaults,
): TableContext {
  const columns = table.columns.map((column, index) => {
    const target = mapping[index] ?? 'unmapped';
    const notation = inferNotation(column, target, table.rows, defaults.defaultCurrency);
    return { ...column, target, notation };
  });
  const columnsByTarget = new Map(columns.map((column) => [column.target, column]));
  return { ...defaults, headerRow: table.headerRow, columns, columnsByTarget, answers };
}

/** Uses the median too, because some programs end each row but the header with a delimiter. */
function getUsualCellCount({ headerRow, rows }: Table): number {
  const cellCounts = rows.map((row) => row.rawCellCount).sort((a, b) => a - b);
  const medianCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
  return Math.max(headerRow?.rawCellCount ?? 0, medianCount);
}

function listRowsAboveHeader({ worksheet, headerRow }: Table): Row[] {
  return listHeaderCandidates(worksheet).filter(
    (row) =>
      row.rowNumber < (headerRow?.rowNumber ?? 0) && countFilledCells(row) > MAX_CAPTION_CELL_COUNT,
  );
}

function findSkipReason(reader: RowReader): RowWarningCode | null {
  const { cells } = reader.row;
  const title = reader.peekText('title') || reader.peekText('fullTitle');
  if (title === '') return 'missingTitle';
  if (reader.getExportedItemId()) return null;
  if (cells.every((cell) => cell === '' || PUNCTUATION_ONLY.test(cell))) return 'missingTitle';
  // The label can also be in the first column, with the item count in place of a title.
  if (isTotalLabel(title) || isTotalLabel(`${cells[0]} ${title}`)) return 'totalRow';
  return isEqual(cells, reader.context.headerRow?.cells) ? 'repeatedHeader' : null;
}

/** Builds a plan one row at a time, so that the caller can yield between rows. */
export class ImportPlanBuilder {
  private readonly plan: ImportPlan = {
    records: [],
    existingCount: 0,
    warnings: [],
    ambiguousCells: {},
  };
  private readonly skippedRowWarnings: ImportWarning[];
  private readonly context: TableContext;
  private readonly existingKeys: ExistingKeys;
  private readonly usualCellCount: number;
  private readonly occurrenceCounts = new Map<string, number>();
  private readonly claimedItemIds = new Set<string>();

  constructor(setup: ImportSetup, defaults: ImportDefaults, existingKeys: ExistingKeys) {
    this.context = createTableContext(setup, defaults);
    this.existingKeys = existingKeys;
    this.usualCellCount = getUsualCellCount(setup.table);
    this.skippedRowWarnings = listRowsAboveHeader(setup.table).map((row) =>
      createRowWarning(row, 'aboveHeader'),
    );
  }

  /** Call with every row of the table, in order. */
  addRow(row: Row): void {
    const { plan, context, existingKeys } = this;
    const reader = new RowReader(context, row);
    const rowHash = this.createRowHash(row);
    const itemId = this.claimItemId(reader.getExportedItemId());
    if (existingKeys.rowHashes.has(rowHash) || (itemId && existingKeys.itemIds.has(itemId))) {
      plan.existingCount += 1;
      return;
    }

    const skipReason = findSkipReason(reader);
    if (skipReason) {
      this.skippedRowWarnings.push(createRowWarning(row, skipReason));
      return;
    }

    if (this.hasExtraCells(row)) plan.warnings.push(createRowWarning(row, 'extraCells'));
    plan.records.push(readRecord(reader, itemId, rowHash));
    plan.warnings.push(...reader.warnings);
    plan.ambiguousCells = { ...reader.ambiguousCells, ...plan.ambiguousCells };
  }

  getPlan(): ImportPlan {
    return { ...this.plan, warnings: this.skippedRowWarnings.concat(this.plan.warnings) };
  }

  /** An unquoted "Blaeu, Joan" shifts the later cells, of which the last can be empty. */
  private hasExtraCells(row: Row): boolean {
    const { headerRow } = this.context;
    if (!headerRow) return false;
    return row.cells.length > headerRow.cells.length || row.rawCellCount > this.usualCellCount;
  }

  /** The occurrence index keeps identical rows of one table apart. */
  private createRowHash(row: Row): string {
    const cellsHash = hashCells(row.cells);
    const occurrenceIndex = this.occurrenceCounts.get(cellsHash) ?? 0;
    this.occurrenceCounts.set(cellsHash, occurrenceIndex + 1);
    return `${cellsHash}-${occurrenceIndex}`;
  }

  /** Returns null for an ID that an earlier row has: a copy of an exported row is another item. */
  private claimItemId(itemId: string | null): string | null {
    if (itemId === null || this.claimedItemIds.has(itemId)) return null;
    this.claimedItemIds.add(itemId);
    return itemId;
  }
}
