import { createCompleteRecord } from '@test/fixtures/records';

import { createEmptyComparison, fillReferenceFields, parseComparisonForm } from './comparisonForm';

describe('parseComparisonForm', () => {
  const emptyComparison = createEmptyComparison('comparison');

  it('rejects a blank observation', () => {
    expect(parseComparisonForm({ ...emptyComparison, observation: ' \n' })).toEqual({
      ok: false,
      errors: { observation: 'Say what you see on this sheet.' },
    });
  });

  it('turns a blank maker into null', () => {
    const values = { ...emptyComparison, observation: 'Scrolls', candidateMaker: '  ' };

    expect(parseComparisonForm(values)).toMatchObject({
      ok: true,
      value: { candidateMaker: null },
    });
  });
});

describe('fillReferenceFields', () => {
  const { item } = createCompleteRecord({
    title: 'Islandia',
    yearFrom: 1590,
    cartographer: 'Ortelius',
  });

  it('fills blank fields from the source item', () => {
    expect(fillReferenceFields({ referenceText: '', candidateMaker: null }, item)).toEqual({
      referenceText: 'Islandia, 1590',
      candidateMaker: 'Ortelius',
    });
  });

  it('keeps typed text', () => {
    const fields = { referenceText: 'Theatrum', candidateMaker: 'Hogenberg' };

    expect(fillReferenceFields(fields, item)).toEqual(fields);
  });
});
