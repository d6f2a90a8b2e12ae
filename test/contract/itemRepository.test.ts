import { ItemNotFoundError } from '@/domain/errors';
import { getFileNames } from '@/domain/photos/photoFiles';
import { removePhoto } from '@/domain/photos/photoUpdates';
import { setItemFields, setNoteFields } from '@/domain/records/recordUpdates';
import type { Repositories } from '@/repositories/repositories';
import {
  createCitation,
  createCitationLink,
  createComparison,
  createCompleteRecord,
  createConservationEntry,
  createItemRecord,
  createPhoto,
  createProvenanceEntry,
  FIXTURE_TIMESTAMP,
} from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

const citation = createCitation();
const comparisonPhoto = createPhoto({ role: 'comparison' });
const fullRecord = createCompleteRecord(
  {
    title: `Carte d'Anville"; DROP TABLE items; --`,
    favorite: true,
    legendLanguages: ['Latin', 'Dutch'],
    valuation: { amountMinor: 9_000_000_000, currency: 'EUR', date: '2024' },
  },
  {
    condition: {
      unscoredDefects: ['crease'],
      gradeHistory: [
        {
          defects: ['stain'],
          suggestedGrade: 'Fine',
          finalGrade: 'Good',
          overrideReason: 'cockled',
          gradedAt: FIXTURE_TIMESTAMP,
        },
      ],
    },
    notes: { remarks: 'Wide margins' },
    photos: [
      createPhoto(),
      createPhoto({ role: 'defect', location: { side: 'front', x: 0.25, y: 1 } }),
      comparisonPhoto,
    ],
    conservationEntries: [createConservationEntry()],
    comparisons: [createComparison({ citationId: citation.id, photoId: comparisonPhoto.id })],
    provenanceEntries: [
      createProvenanceEntry(),
      createProvenanceEntry({ price: { amountMinor: 0, currency: 'GBP' }, isAcquisition: true }),
    ],
    citationLinks: [createCitationLink(citation, { catalogueNo: '122' })],
  },
);
const itemId = fullRecord.item.id;

describe.each(REPOSITORY_IMPLEMENTATIONS)('ItemRepository on $name', ({ openRepositories }) => {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await openRepositories();
    await repositories.citations.putCitation(citation);
    await repositories.items.insertRecords([fullRecord]);
  });

  it('reads back every section of a record', async () => {
    expect(await repositories.items.getRecord(itemId)).toEqual(fullRecord);
  });

  it('returns null for an unknown item ID', async () => {
    expect(await repositories.items.getRecord('unknown')).toBeNull();
  });

  it('returns records in the order of the requested IDs', async () => {
    const secondRecord = createItemRecord();
    await repositories.items.insertRecords([secondRecord]);

    const records = await repositories.items.getRecords([secondRecord.item.id, 'unknown', itemId]);

    expect(records).toEqual([secondRecord, fullRecord]);
  });

  it('inserts no record of a batch in which one fails', async () => {
    const newRecord = createItemRecord();

    await expect(repositories.items.insertRecords([newRecord, fullRecord])).rejects.toThrow();

    expect(await repositories.items.getRecord(newRecord.item.id)).toBeNull();
  });

  it('keeps the other sections when an item field changes', async () => {
    await repositories.items.updateRecord(itemId, setItemFields({ title: 'Guiana' }));

    expect(await repositories.items.getRecord(itemId)).toEqual({
      ...fullRecord,
      item: { ...fullRecord.item, title: 'Guiana' },
    });
  });

  it('applies both of two concurrent updates', async () => {
    await Promise.all([
      repositories.items.updateRecord(itemId, setItemFields({ title: 'Guiana' })),
      repositories.items.updateRecord(itemId, setNoteFields({ remarks: 'Framed' })),
    ]);

    expect(await repositories.items.getRecord(itemId)).toMatchObject({
      item: { title: 'Guiana' },
      notes: { remarks: 'Framed' },
    });
  });

  it('stores the order of provenance entries', async () => {
    const provenanceEntries = [...fullRecord.provenanceEntries].reverse();

    await repositories.items.updateRecord(itemId, (record) => ({ ...record, provenanceEntries }));

    expect(await repositories.items.getRecord(itemId)).toMatchObject({ provenanceEntries });
  });

  it('reports the files of a removed photo', async () => {
    const frontPhoto = fullRecord.photos[0];

    const result = await repositories.items.updateRecord(itemId, removePhoto(frontPhoto));

    expect(result.removedFileNames).toEqual(getFileNames([frontPhoto]));
  });

  it('rejects an update of an unknown item', async () => {
    await expect(repositories.items.updateRecord('unknown', setItemFields({}))).rejects.toThrow(
      ItemNotFoundError,
    );
  });

  it('reports the files of a deleted record', async () => {
    const fileNames = await repositories.items.deleteRecords([itemId]);

    expect(fileNames.sort()).toEqual(getFileNames(fullRecord.photos).sort());
  });

  it('leaves no photo row of a deleted record', async () => {
    const fileNames = await repositories.items.deleteRecords([itemId]);

    expect(await repositories.collection.filterUnreferencedFiles(fileNames)).toEqual(fileNames);
  });

  it('keeps the citations of a deleted record, without its links', async () => {
    await repositories.items.deleteRecords([itemId]);

    expect(await repositories.citations.getCitationUsage(citation.id)).toEqual({
      citation,
      itemCount: 0,
      previewItems: [],
    });
  });

  it('lists the row hashes of imported items', async () => {
    await repositories.items.insertRecords([createItemRecord({ importRowHash: 'abc' })]);

    expect(await repositories.items.listImportRowHashes()).toEqual(['abc']);
  });
});
