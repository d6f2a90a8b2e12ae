import { groupByKey } from '@/domain/arrays';
import { getDateSortKey } from '@/domain/dates/itemDate';
import { sumByCurrency } from '@/domain/money/money';
import { TOP_MAKER_COUNT } from '@/domain/overview/collectionOverview';
import { MAKER_FIELDS, NOT_STATED } from '@/domain/records/itemLabels';
import type { Item } from '@/domain/records/types';
import { compareKeys } from '@/domain/text/sortKey';
import type { OverviewRepository } from '@/repositories/overviewRepository';

import type { FakeDatabase } from './fakeDatabase';

export function createFakeOverviewRepository(database: FakeDatabase): OverviewRepository {
  return {
    async getAggregates() {
      const records = [...database.records.values()];
      const items = records.map((record) => record.item);
      const acquisitions = records
        .flatMap((record) => record.provenanceEntries)
        .filter((entry) => entry.isAcquisition);
      return {
        groups: database.buildSummaries().map(({ century, grade, missingFields }) => ({
          century,
          grade,
          missingFields,
          itemCount: 1,
        })),
        oldestItem: findOldestItem(items),
        topMakers: findTopMakers(items),
        valuationTotals: sumByCurrency(items.flatMap((item) => item.valuation ?? [])),
        pricePaidTotals: sumByCurrency(acquisitions.flatMap((entry) => entry.price ?? [])),
      };
    },
  };
}

function findOldestItem(items: Item[]) {
  const getKey = (item: Item) => getDateSortKey(item) ?? Infinity;
  const [item] = [...items].sort((a, b) => compareKeys(getKey(a), getKey(b)));
  return item?.yearFrom ? { itemId: item.id, title: item.title, year: item.yearFrom } : null;
}

function findTopMakers(items: Item[]) {
  return MAKER_FIELDS.flatMap((field) =>
    [...groupByKey(items, (item) => item[field])].flatMap(([name, namedItems]) =>
      name ? [{ name, field, count: namedItems.length }] : [],
    ),
  )
    .filter(({ name }) => name.toLowerCase() !== NOT_STATED.toLowerCase())
    .sort(
      (a, b) => b.count - a.count || compareKeys(a.name, b.name) || compareKeys(a.field, b.field),
    )
    .slice(0, TOP_MAKER_COUNT);
}
