import { createCitation } from '@test/fixtures/records';

import { suggestStandardReferences } from './standardReferences';

describe('suggestStandardReferences', () => {
  it('matches part of the name of an author', () => {
    expect(suggestStandardReferences('broec', [])).toMatchObject([{ work: 'Ortelius Atlas Maps' }]);
  });

  it('omits a work that the library has', () => {
    const library = [createCitation({ work: 'the mapping of the world' })];

    expect(suggestStandardReferences('mapping', library)).toMatchObject([
      { work: 'The Mapping of North America' },
    ]);
  });
});
