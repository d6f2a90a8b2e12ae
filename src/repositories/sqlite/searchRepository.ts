import type { FilterCounts, ItemQuery } from '@/domain/search/itemQuery';
import { buildSimilarTitleQuery } from '@/domain/search/similarTitle';
import type { SearchRepository } from '@/repositories/repositories';

import type { Database } from './database';
import type { SqlValue } from './sqlConnection';
import { buildContainsCondition, buildSearchCondition, type SqlCondition } from './statements';
import { deserializeSummary, SORT_COLUMNS, SUMMARY_COLUMNS, type SummaryRow } from './summaryRows';

const FILTER_CONDITIONS = {
  all: 'TRUE',
  favorites: 'favorite = 1',
  unsigned: 'unsigned = 1',
  incomplete: 'isIncomplete = 1',
};

type ShortcutCounts = Omit<FilterCounts, 'centuries'>;

export function createSearchRepository(database: Database): SearchRepository {
  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return database.runRead((connection) => connection.runQuery<Row>(sql, parameters));
  }

  return {
    async listSummaries(query, page) {
      const condition = buildQueryCondition(query);
      const rows = await selectRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM summaries WHERE ${condition.sql}
         ORDER BY ${SORT_COLUMNS[query.sort]}, sequence LIMIT ? OFFSET ?`,
        [...condition.parameters, page.limit, page.offset],
      );
      return rows.map(deserializeSummary);
    },

    async listItemIds(sort) {
      const rows = await selectRows<{ itemId: string }>(
        `SELECT itemId FROM summaries ORDER BY ${SORT_COLUMNS[sort]}, sequence`,
      );
      return rows.map((row) => row.itemId);
    },

    async countMatches(query) {
      const condition = buildQueryCondition(query);
      const [row] = await selectRows<{ matchCount: number }>(
        `SELECT count(*) AS matchCount FROM summaries WHERE ${condition.sql}`,
        condition.parameters,
      );
      return row?.matchCount ?? 0;
    },

    async getFilterCounts() {
      const rows = await selectRows<ShortcutCounts & { century: number }>(
        `SELECT century, sum(itemCount) AS "all", sum(itemCount * favorite) AS favorites,
           sum(itemCount * unsigned) AS unsigned,
           sum(itemCount * (missingFields <> '[]')) AS incomplete
         FROM summaryCounts WHERE itemCount > 0 GROUP BY century ORDER BY century`,
      );
      const sumColumn = (column: keyof ShortcutCounts): number =>
        rows.reduce((total, row) => total + row[column], 0);
      return {
        all: sumColumn('all'),
        favorites: sumColumn('favorites'),
        unsigned: sumColumn('unsigned'),
        incomplete: sumColumn('incomplete'),
        centuries: rows
          .filter((row) => row.century !== 0)
          .map((row) => ({ century: row.century, count: row.all })),
      };
    },

    async findSimilarItem(title, excludedItemId) {
      const query = buildSimilarTitleQuery(title);
      if (!query) return null;
      const { normalizedTitle, keywords } = query;
      const condition = buildContainsCondition('titleSearchText', keywords);
      const [row] = await selectRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM summaries
         WHERE ((${condition.sql}) OR substr(?, 1, length(titleSearchText) + 1) = titleSearchText || ' ')
           AND itemId <> ?
         ORDER BY abs(length(titleSearchText) - ?), sequence LIMIT 1`,
        [...condition.parameters, normalizedTitle, excludedItemId, normalizedTitle.length],
      );
      return row ? deserializeSummary(row) : null;
    },

    async listSuggestions(fields, searchText, limit) {
      const condition = buildSearchCondition(searchText);
      const rows = await selectRows<{ value: string }>(
        `SELECT value FROM suggestionTerms
         WHERE field IN (${fields.map(() => '?').join(', ')}) AND ${condition.sql}
         GROUP BY value ORDER BY count(*) DESC, value LIMIT ?`,
        [...fields, ...condition.parameters, limit],
      );
      return rows.map((row) => row.value);
    },
  };
}

function buildQueryCondition({ filter, searchText }: ItemQuery): SqlCondition {
  const search = buildSearchCondition(searchText);
  if (typeof filter === 'number') {
    return { sql: `century = ? AND ${search.sql}`, parameters: [filter, ...search.parameters] };
  }
  return { sql: `${FILTER_CONDITIONS[filter]} AND ${search.sql}`, parameters: search.parameters };
}
