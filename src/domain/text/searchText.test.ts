import fc from 'fast-check';

import { getSearchWords, matchesSearchWords, normalizeSearchText } from './searchText';

const PARAMETERS = { seed: 1570, numRuns: 3000 };
const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }));

function matchesQuery(storedText: string, query: string): boolean {
  return matchesSearchWords(normalizeSearchText(storedText), getSearchWords(query));
}

describe('search', () => {
  it.each([
    ['AMERICÆ SIVE NOVI ORBIS', 'americae'],
    ['TYPVS ORBIS TERRARVM', 'terrarum typus'],
    ['Île de France', 'ile'],
    ['Ile de France', 'ÎLE'],
    ['Łódź', 'lodz'],
    ['Sebastian Münster', 'munster'],
    ['Ioannes Ianssonius', 'jansson'],
    ['Straßburg', 'strassburg'],
    ['Guiana ſiue Amazonum Regio', 'sive'],
    ['Карта России', 'россии'],
    ['Œuvres', 'oeuvres'],
    ['København', 'kobenhavn'],
    ['Þingvellir', 'thingvellir'],
    ['Carte d’Anville', "d'anville"],
    ['Carte d’Anville', 'danville'],
    ['Carte d’Anville', 'anville'],
    ['Saint Domingue', 'saint-domingue'],
    ['Saint-Domingue', 'saint domingue'],
    ['M-012', 'm012'],
    ['M-012', 'm 012'],
    ['M 012', 'M-012'],
  ])('finds %j with %j', (storedText, query) => {
    expect(matchesQuery(storedText, query)).toBe(true);
  });

  it.each([
    ['Islandia', 'is%a'],
    ['Islandia', 'is_a'],
    ['Islandia', 'islandia blaeu'],
    ['America P-012', 'M-012'],
  ])('does not find %j with %j', (storedText, query) => {
    expect(matchesQuery(storedText, query)).toBe(false);
  });

  it('returns no words for a query of punctuation', () => {
    expect(getSearchWords(' … % - ')).toEqual([]);
  });

  it('separates normalized words with single spaces', () => {
    expect(normalizeSearchText(' [Terra]\tSancta :\n Palæstina ')).toBe('terra sancta palaestina');
  });

  it('finds any text with itself as the query', () => {
    fc.assert(
      fc.property(texts, (text) => {
        expect(matchesQuery(text, text)).toBe(true);
      }),
      PARAMETERS,
    );
  });
});
