import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createCitation } from '@test/fixtures/records';

import { addCitation } from './citationService';

const stored = createCitation();

describe('addCitation', () => {
  it('returns the stored citation when the text differs only in case', async () => {
    const device = await createFakeDevice({ citations: [stored] });

    expect(await addCitation(device, { ...stored, work: stored.work.toUpperCase() })).toEqual(
      stored,
    );
  });

  it('stores another edition of a work as a new citation', async () => {
    const device = await createFakeDevice({ citations: [stored] });

    await addCitation(device, { ...stored, year: 2001 });

    const { citations } = await device.repositories.collection.readCollection();
    expect(citations.map((citation) => citation.year)).toEqual([1983, 2001]);
  });
});
