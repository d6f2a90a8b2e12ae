import { strToU8, zipSync } from 'fflate';

import { UNKNOWN_DATE } from '@/domain/dates/itemDate';
import type { Citation, ItemRecord } from '@/domain/records/types';
import { editArchive, editJsonEntry, pickBackup } from '@test/backup/backupSteps';
import { createSampleArchive } from '@test/backup/createSampleArchive';
import { FakeDevice } from '@test/fakes/fakeDevice';

let archive: Uint8Array;

beforeAll(async () => {
  archive = await createSampleArchive();
});

function verifyBytes(bytes: Uint8Array) {
  return pickBackup(new FakeDevice(), bytes);
}

it.each([
  ['an empty file', new Uint8Array()],
  ['a CSV file', strToU8('Title,Maker\nIslandia,Ortelius\n')],
  ['a zip with no manifest', zipSync({ 'notes.txt': strToU8('Map fair') })],
  ['the zip of another app', zipSync({ 'manifest.json': strToU8('{"formatVersion":3}') })],
])('rejects %s as not a backup', async (_name, bytes) => {
  await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'notBackup' });
});

it('rejects a newer format version, whatever its other fields are', async () => {
  const manifest = strToU8('{"format":"platemark-backup","formatVersion":2}');

  await expect(verifyBytes(zipSync({ 'manifest.json': manifest }))).rejects.toMatchObject({
    code: 'newerVersion',
  });
});

it.each([1, 22, 2000])(
  'rejects a file that lacks its last %i bytes as truncated',
  async (byteCount) => {
    await expect(verifyBytes(archive.slice(0, -byteCount))).rejects.toMatchObject({
      code: 'truncated',
    });
  },
);

it('rejects a changed byte in the records as corrupt', async () => {
  const bytes = archive.slice();
  bytes[Buffer.from(archive).indexOf('Ortelius')] = 'X'.charCodeAt(0);

  await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it('rejects a photo that differs from its checksum in the manifest as corrupt', async () => {
  const bytes = editArchive(archive, (entries) => entries['photos/Guiana.jpg']!.fill(0));

  await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it.each(['photos/Guiana.jpg', 'records/1.json', 'citations.json', 'settings.json'])(
  'rejects an archive that lacks %s',
  async (entryName) => {
    const bytes = editArchive(archive, (entries) => delete entries[entryName]);

    await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'missingEntry' });
  },
);

it('rejects a duplicate citation', async () => {
  const bytes = editJsonEntry<Citation[]>(archive, 'citations.json', (citations) =>
    citations.push(...citations),
  );

  await expect(verifyBytes(bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining('a citation appears twice'),
  });
});

it.each<[string, (records: [ItemRecord, ItemRecord]) => unknown]>([
  ['records that Platemark cannot read', ([{ item }]) => (item.title = '')],
  ['a sheet appears twice', ([first, second]) => (second.item.id = first.item.id)],
  ['two photos share one file', ([first, second]) => second.photos.push(...first.photos)],
  ['“Islandia” has an impossible date', ([{ item }]) => (item.yearFrom = 1400)],
  [
    '“Guiana” has an impossible date',
    ([, { item }]) => Object.assign(item, UNKNOWN_DATE, { dateKind: 'year', yearFrom: 2090 }),
  ],
  ['“Islandia” has the same entry twice', ([{ comparisons }]) => comparisons.push(...comparisons)],
  [
    '“Islandia” cites a work that is missing',
    ([{ citationLinks }]) => (citationLinks[0]!.citationId = 'absent'),
  ],
  ['“Islandia” compares a photo that is missing', ([{ photos }]) => photos.pop()],
])('names the cause: %s', async (expectedCause, editRecords) => {
  const bytes = editJsonEntry(archive, 'records/1.json', editRecords);

  await expect(verifyBytes(bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedCause),
  });
});
