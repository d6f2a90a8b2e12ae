import * as fc from 'fast-check';

import { FileRejectedError } from '@/domain/errors';
import {
  createSqliteDevice,
  editArchive,
  editJsonEntry,
  pickBackup,
  restoreBytes,
} from '@test/backup/backupSteps';
import { createSampleArchive } from '@test/backup/createSampleArchive';
import { FakeDevice } from '@test/fakes/fakeDevice';

const FUZZ_OPTIONS = { seed: 1570, numRuns: 400 };
/** Covers the central directory and the end record of the sample archive. */
const TAIL_SIZE = 600;

const byteEditsArbitrary = fc.array(
  fc.record({ distanceFromEnd: fc.oneof(fc.nat(TAIL_SIZE), fc.nat()), value: fc.nat(255) }),
  { minLength: 1, maxLength: 4 },
);

function ignoreFileRejection(error: unknown) {
  if (!(error instanceof FileRejectedError)) throw error;
}

/** Returns the parent and the key of every value that is nested in `value`. */
function listFields(value: unknown): { parent: object; key: string }[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { parent: value, key },
    ...listFields(child),
  ]);
}

it.each([
  ['stored', createSampleArchive],
  ['deflated', async () => editArchive(await createSampleArchive(), () => {})],
])(
  'rejects a damaged %s archive with a typed error, or reads it unchanged',
  async (_method, createArchive) => {
    const archive = await createArchive();
    const { collection } = (await pickBackup(new FakeDevice(), archive)).backup;

    const property = fc.asyncProperty(byteEditsArbitrary, async (edits) => {
      const bytes = archive.slice();
      for (const { distanceFromEnd, value } of edits) {
        bytes[bytes.length - 1 - (distanceFromEnd % bytes.length)] = value;
      }

      const plan = await pickBackup(new FakeDevice(), bytes).catch(ignoreFileRejection);

      expect([undefined, collection]).toContainEqual(plan?.backup.collection);
    });
    await fc.assert(property, FUZZ_OPTIONS);
  },
);

it.each(['manifest.json', 'settings.json', 'citations.json', 'records/1.json'])(
  'restores any value in %s to SQLite, or rejects it with a typed error',
  async (entryName) => {
    const archive = await createSampleArchive();
    const device = await createSqliteDevice();
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.maxSafeInteger(),
      fc.string({ unit: 'binary' }),
    );

    const property = fc.asyncProperty(fc.nat(), valueArbitrary, async (fieldIndex, value) => {
      const bytes = editJsonEntry(archive, entryName, (root) => {
        const fields = listFields(root);
        const { parent, key } = fields[fieldIndex % fields.length]!;
        Object.assign(parent, { [key]: value });
      });

      await expect(restoreBytes(device, bytes).catch(ignoreFileRejection)).resolves.toBeUndefined();
    });
    await fc.assert(property, FUZZ_OPTIONS);
  },
);
