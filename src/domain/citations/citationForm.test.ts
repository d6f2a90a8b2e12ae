import { createCitation } from '@test/fixtures/records';

import { buildCitationValues, parseCitationValues, type CitationValues } from './citationForm';

const CURRENT_YEAR = 2026;

function parseFields(fields: Partial<CitationValues>) {
  const values = { ...buildCitationValues({ work: 'Geographia' }), ...fields };
  return parseCitationValues(values, CURRENT_YEAR);
}

describe('parseCitationValues', () => {
  it('requires the work', () => {
    expect(parseFields({ work: '  ' })).toEqual({
      ok: false,
      errors: { work: 'Give the title of the work.' },
    });
  });

  it('stores blank optional fields as null', () => {
    expect(parseFields({ author: ' ', pagePlate: ' ' })).toEqual({
      ok: true,
      value: { work: 'Geographia', author: null, year: null, pagePlate: null, catalogueNo: null },
    });
  });

  it.each([150, 1482, CURRENT_YEAR])('accepts the year %d', (year) => {
    expect(parseFields({ year: String(year) })).toMatchObject({ value: { year } });
  });

  it.each(['83', '19830', '1983.5', 'soon', '2027'])('rejects the year %p', (year) => {
    expect(parseFields({ year })).toEqual({ ok: false, errors: { year: expect.any(String) } });
  });

  it('returns an unedited citation unchanged', () => {
    const { id, ...content } = createCitation({ pagePlate: '12', catalogueNo: 'Ort 1' });

    expect(parseFields(buildCitationValues(content))).toEqual({ ok: true, value: content });
  });
});
