import {
  createCitation,
  createCitationLink,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';

import { formatProvenanceDetails, summarizeProvenance } from './provenanceText';

const TODAY = { year: 2026, month: 11, day: 4 };

describe('formatProvenanceDetails', () => {
  it('joins the date, the price and the acquisition mark', () => {
    const price = { amountMinor: 725_000, currency: 'EUR' };
    const entry = createProvenanceEntry({ date: '2021-11-06', price, isAcquisition: true });

    expect(formatProvenanceDetails(entry, TODAY)).toBe('6 November 2021 · €7,250 · Your purchase');
  });
});

describe('summarizeProvenance', () => {
  it('counts the sources and the citations', () => {
    const provenanceEntries = [createProvenanceEntry(), createProvenanceEntry()];
    const citationLinks = [createCitationLink(createCitation())];
    const record = createItemRecord({}, { provenanceEntries, citationLinks });

    expect(summarizeProvenance(record, TODAY)).toBe('2 sources · 1 citation');
  });

  it('names the notes when there is nothing to count', () => {
    const record = createItemRecord({}, { notes: { remarks: 'Wide margins' } });

    expect(summarizeProvenance(record, TODAY)).toBe('General remarks');
  });
});
