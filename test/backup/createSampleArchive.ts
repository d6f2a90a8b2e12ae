import { createFakeDevice } from '@test/fakes/fakeDevice';
import {
  createCitation,
  createCitationLink,
  createComparison,
  createCompleteRecord,
  createConservationEntry,
  createPhoto,
} from '@test/fixtures/records';

import { createBackupBytes } from './backupSteps';

/** Returns a backup of "Islandia" and "Guiana", each with an entry in every section. */
export async function createSampleArchive() {
  const citation = createCitation();
  const records = ['Islandia', 'Guiana'].map((title) => {
    const photo = createPhoto({ fileName: `${title}.jpg` });
    return createCompleteRecord(
      { title },
      {
        photos: [photo],
        conservationEntries: [createConservationEntry()],
        comparisons: [createComparison({ photoId: photo.id, citationId: citation.id })],
        citationLinks: [createCitationLink(citation)],
      },
    );
  });
  return createBackupBytes(await createFakeDevice({ records, citations: [citation] }));
}
