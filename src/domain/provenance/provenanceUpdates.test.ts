import { createItemRecord, createProvenanceEntry } from '@test/fixtures/records';

import { moveProvenanceEntry, putProvenanceEntry } from './provenanceUpdates';

const first = createProvenanceEntry();
const second = createProvenanceEntry();
const acquisition = createProvenanceEntry({ isAcquisition: true });
const record = createItemRecord({}, { provenanceEntries: [first, second, acquisition] });

describe('putProvenanceEntry', () => {
  it('moves the acquisition mark to the entry that claims it', () => {
    const entry = createProvenanceEntry({ isAcquisition: true });

    const { provenanceEntries } = putProvenanceEntry(entry)(record);

    expect(provenanceEntries.filter(({ isAcquisition }) => isAcquisition)).toEqual([entry]);
  });

  it('leaves the other entries unchanged when an unmarked entry is edited', () => {
    const edited = { ...first, source: 'Private library' };

    expect(putProvenanceEntry(edited)(record).provenanceEntries).toEqual([
      edited,
      second,
      acquisition,
    ]);
  });
});

describe('moveProvenanceEntry', () => {
  it('moves an entry to a higher index', () => {
    expect(moveProvenanceEntry(first.id, 1)(record).provenanceEntries).toEqual([
      second,
      first,
      acquisition,
    ]);
  });

  it('ignores an entry that no longer exists', () => {
    expect(moveProvenanceEntry('absent', 0)(record)).toEqual(record);
  });
});
