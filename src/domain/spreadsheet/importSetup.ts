import type { ColumnMapping } from './fields';
import { countKnownHeadings } from './matchHeading';
import type { Notation } from './notation';
import { proposeMapping } from './proposeMapping';
import { createRejection } from './rejections';
import type { Table } from './table';

/** Everything that the user can change before an import. */
export interface ImportSetup {
  table: Table;
  mapping: ColumnMapping;
  answers: Notation;
}

export function proposeSetup(table: Table): ImportSetup {
  return { table, mapping: proposeMapping(table.columns), answers: {} };
}

/** Returns the first of the tables that have the most known headings. */
export function selectCatalogTable(tables: Table[]): Table {
  const knownCounts = tables.map(({ headerRow }) => countKnownHeadings(headerRow?.cells ?? []));
  const table = tables[knownCounts.indexOf(Math.max(...knownCounts))];
  if (!table) throw createRejection('noRows');
  return table;
}
