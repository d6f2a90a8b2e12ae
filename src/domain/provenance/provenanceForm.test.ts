import {
  buildProvenanceValues,
  parseProvenanceValues,
  type ProvenanceValues,
} from './provenanceForm';

const TODAY = { year: 2026, month: 11, day: 4 };

function parseFields(fields: Partial<ProvenanceValues>) {
  const values = { ...buildProvenanceValues({ source: 'Map fair' }, 'USD'), ...fields };
  return parseProvenanceValues(values, TODAY);
}

describe('parseProvenanceValues', () => {
  it('accepts a source alone', () => {
    expect(parseFields({})).toEqual({
      ok: true,
      value: { source: 'Map fair', date: null, price: null, notes: null, isAcquisition: false },
    });
  });

  it('accepts a date in words', () => {
    expect(parseFields({ date: 'between the wars' })).toMatchObject({
      value: { date: 'between the wars' },
    });
  });

  it.each([
    ['source', { source: ' ' }],
    ['date', { date: '31 February 1990' }],
    ['price', { price: { text: '-40', currency: 'USD' } }],
  ])('reports an invalid %s on that field only', (field, fields) => {
    expect(parseFields(fields)).toEqual({ ok: false, errors: { [field]: expect.any(String) } });
  });

  it('returns an unedited entry unchanged', () => {
    const entry = {
      source: 'Auction, London',
      date: 'before 1890',
      price: { amountMinor: 190_050, currency: 'GBP' },
      notes: 'Lot 214',
      isAcquisition: true,
    };

    expect(parseFields(buildProvenanceValues(entry, 'USD'))).toEqual({ ok: true, value: entry });
  });
});
