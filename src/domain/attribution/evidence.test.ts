import { createComparison } from '@test/fixtures/records';

import type { ComparisonResult } from './attributionTerms';
import { formatResultCounts, summarizeEvidence } from './evidence';

function createComparisons(candidateMaker: string | null, results: ComparisonResult[]) {
  return results.map((result) => createComparison({ candidateMaker, result }));
}

function rankMakers(resultsByMaker: Record<string, ComparisonResult[]>) {
  const comparisons = Object.entries(resultsByMaker).flatMap(([maker, results]) =>
    createComparisons(maker, results),
  );
  return summarizeEvidence(comparisons).map(({ maker }) => maker);
}

describe('summarizeEvidence', () => {
  it('counts each result of a maker', () => {
    const comparisons = createComparisons('Blaeu', [
      'consistent',
      'inconclusive',
      'consistent',
      'inconsistent',
    ]);

    expect(summarizeEvidence(comparisons)).toEqual([
      {
        maker: 'Blaeu',
        resultCounts: { consistent: 2, inconsistent: 1, inconclusive: 1 },
        comparisonCount: 4,
      },
    ]);
  });

  it.each(['SEBASTIAN MÜNSTER', 'Sebastian Munster', 'Sebastian  Münster'])(
    'groups "%s" under the spelling of the oldest comparison',
    (variant) => {
      const comparisons = [variant, 'Sebastian Münster'].map((candidateMaker) =>
        createComparison({ candidateMaker }),
      );

      expect(summarizeEvidence(comparisons)).toMatchObject([
        { maker: 'Sebastian Münster', comparisonCount: 2 },
      ]);
    },
  );

  it('ranks by consistent minus inconsistent results', () => {
    const makers = rankMakers({
      Blaeu: ['consistent', 'consistent', 'inconsistent', 'inconsistent'],
      Sanson: ['consistent'],
    });

    expect(makers).toEqual(['Sanson', 'Blaeu']);
  });

  it('breaks a tie by the number of consistent results', () => {
    const makers = rankMakers({
      Blaeu: ['consistent'],
      Sanson: ['consistent', 'consistent', 'inconsistent'],
    });

    expect(makers).toEqual(['Sanson', 'Blaeu']);
  });

  it('orders makers with equal evidence by name', () => {
    expect(rankMakers({ Sanson: ['consistent'], Blaeu: ['consistent'] })).toEqual([
      'Blaeu',
      'Sanson',
    ]);
  });

  it('gives an inconclusive result no weight', () => {
    const makers = rankMakers({
      Blaeu: ['consistent'],
      Hondius: ['consistent', 'inconclusive'],
      Sanson: ['consistent'],
    });

    expect(makers).toEqual(['Blaeu', 'Hondius', 'Sanson']);
  });

  it('lists the comparisons without a maker last', () => {
    const comparisons = [
      ...createComparisons(null, ['consistent', 'consistent']),
      ...createComparisons('Blaeu', ['inconsistent']),
    ];

    expect(summarizeEvidence(comparisons)).toMatchObject([
      { maker: 'Blaeu' },
      { maker: null, comparisonCount: 2 },
    ]);
  });
});

describe('formatResultCounts', () => {
  it('omits a count of zero', () => {
    expect(formatResultCounts({ consistent: 4, inconsistent: 0, inconclusive: 1 })).toBe(
      '4 consistent · 1 inconclusive',
    );
  });
});
