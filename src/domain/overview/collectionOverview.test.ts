import { buildOverview, getCompletePercent, type ItemGroup } from './collectionOverview';

function buildOverviewOf(groups: Partial<ItemGroup>[]) {
  return buildOverview({
    groups: groups.map((group) => ({
      century: null,
      grade: null,
      missingFields: [],
      itemCount: 1,
      ...group,
    })),
    oldestItem: null,
    topMakers: [],
    valuationTotals: [],
    pricePaidTotals: [],
  });
}

describe('buildOverview', () => {
  it('keeps the 16th to 20th centuries on the axis', () => {
    const { centuryCounts } = buildOverviewOf([{ century: 18 }]);

    expect(centuryCounts.map(({ century }) => century)).toEqual([16, 17, 18, 19, 20]);
  });

  it('adds the 21st century when it has an item', () => {
    expect(buildOverviewOf([{ century: 21 }]).centuryCounts).toContainEqual({
      century: 21,
      count: 1,
    });
  });

  it('sums the groups that share a grade', () => {
    const { gradeCounts } = buildOverviewOf([
      { century: 16, grade: 'Fine', itemCount: 2 },
      { century: 17, grade: 'Fine', itemCount: 3 },
    ]);

    expect(gradeCounts).toContainEqual({ grade: 'Fine', count: 5 });
  });

  it('lists the missing fields by descending count', () => {
    const { missingFieldCounts } = buildOverviewOf([
      { missingFields: ['date', 'provenance'] },
      { missingFields: ['provenance'], itemCount: 2 },
    ]);

    expect(missingFieldCounts).toEqual([
      { field: 'provenance', count: 3 },
      { field: 'date', count: 1 },
    ]);
  });
});

describe('getCompletePercent', () => {
  it.each([
    { itemCount: 48, incompleteCount: 7, expected: 85 },
    { itemCount: 1, incompleteCount: 0, expected: 100 },
    { itemCount: 1, incompleteCount: 1, expected: 0 },
    { itemCount: 1000, incompleteCount: 1, expected: 99 },
    { itemCount: 1000, incompleteCount: 999, expected: 1 },
  ])(
    'returns $expected for $incompleteCount incomplete of $itemCount',
    ({ itemCount, incompleteCount, expected }) => {
      expect(getCompletePercent(itemCount, incompleteCount)).toBe(expected);
    },
  );
});
