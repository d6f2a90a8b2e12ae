import { GRADES } from '@/domain/condition/grades';
import type { CurrencyTotal, Money } from '@/domain/money/money';
import {
  TOP_MAKER_COUNT,
  type ItemGroup,
  type MakerCount,
  type OldestItem,
} from '@/domain/overview/collectionOverview';
import { MAKER_FIELDS, NOT_STATED } from '@/domain/records/itemLabels';
import type { OverviewRepository } from '@/repositories/overviewRepository';

import type { Database } from './database';
import type { SqlConnection } from './sqlConnection';

// Each WHERE clause includes that of a partial index, so that SQLite reads only the index.
const VALUATION_AMOUNTS = `
  SELECT valuationCurrency AS currency, valuationMinor AS amountMinor
  FROM items WHERE valuationCurrency IS NOT NULL`;
const PRICE_PAID_AMOUNTS = `
  SELECT priceCurrency AS currency, priceMinor AS amountMinor
  FROM provenanceEntries WHERE isAcquisition = 1 AND priceCurrency IS NOT NULL`;

interface GroupRow {
  century: number | null;
  /** An index of GRADES, or out of its range for an item that is not graded. */
  gradeKey: number;
  missingFields: string;
  itemCount: number;
}

export function createOverviewRepository(database: Database): OverviewRepository {
  return {
    getAggregates: () =>
      database.runRead(async (connection) => ({
        groups: await readGroups(connection),
        oldestItem: await readOldestItem(connection),
        topMakers: await readTopMakers(connection),
        valuationTotals: await readTotals(connection, VALUATION_AMOUNTS),
        pricePaidTotals: await readTotals(connection, PRICE_PAID_AMOUNTS),
      })),
  };
}

async function readGroups(connection: SqlConnection): Promise<ItemGroup[]> {
  const rows = await connection.runQuery<GroupRow>(
    `SELECT nullif(century, 0) AS century, gradeKey, missingFields, sum(itemCount) AS itemCount
     FROM summaryCounts GROUP BY century, gradeKey, missingFields`,
  );
  return rows.map(({ century, gradeKey, missingFields, itemCount }) => ({
    century,
    grade: GRADES[gradeKey] ?? null,
    missingFields: JSON.parse(missingFields),
    itemCount,
  }));
}

async function readOldestItem(connection: SqlConnection): Promise<OldestItem | null> {
  const [row] = await connection.runQuery<OldestItem>(
    `SELECT id AS itemId, title, yearFrom AS year FROM items
     WHERE yearFrom IS NOT NULL ORDER BY yearFrom, dateExact, rowid LIMIT 1`,
  );
  return row ?? null;
}

function readTopMakers(connection: SqlConnection): Promise<MakerCount[]> {
  return connection.runQuery<MakerCount>(
    `SELECT value AS name, field, count(*) AS count FROM suggestionTerms
     WHERE field IN (${MAKER_FIELDS.map(() => '?').join(', ')}) AND value <> ? COLLATE NOCASE
     GROUP BY field, value ORDER BY count DESC, name, field LIMIT ?`,
    [...MAKER_FIELDS, NOT_STATED, TOP_MAKER_COUNT],
  );
}

async function readTotals(connection: SqlConnection, amountsSql: string): Promise<CurrencyTotal[]> {
  const rows = await connection.runQuery<Money & { count: number }>(
    `SELECT currency, sum(amountMinor) AS amountMinor, count(*) AS count
     FROM (${amountsSql}) GROUP BY currency ORDER BY count DESC, currency`,
  );
  return rows.map(({ count, ...total }) => ({ total, count }));
}
