import type { FormResult } from '@/domain/formResult';
import { formatDateOrEra, getPrimaryMaker } from '@/domain/records/itemLabels';
import { trimTextFields } from '@/domain/records/prepareRecordForSave';
import type { Item } from '@/domain/records/types';
import { joinParts, trimToNull } from '@/domain/text/wording';

import type { ComparisonWithPhotos } from './comparisons';

/** The result starts as inconclusive, so that an untouched control adds no evidence. */
export function createEmptyComparison(comparisonId: string): ComparisonWithPhotos {
  return {
    id: comparisonId,
    featureType: 'cartouche',
    candidateMaker: null,
    observation: '',
    referenceText: null,
    citationId: null,
    result: 'inconclusive',
    photo: null,
    referencePhoto: null,
  };
}

export function parseComparisonForm(
  values: ComparisonWithPhotos,
): FormResult<ComparisonWithPhotos, ComparisonWithPhotos> {
  if (values.observation.trim() === '') {
    return { ok: false, errors: { observation: 'Say what you see on this sheet.' } };
  }
  return { ok: true, value: trimTextFields(values) };
}

type ReferenceFields = Pick<ComparisonWithPhotos, 'referenceText' | 'candidateMaker'>;

/** Fills the blank ones of `fields` from the item whose photo became the reference photo. */
export function fillReferenceFields(fields: ReferenceFields, sourceItem: Item): ReferenceFields {
  const sourceText = joinParts([sourceItem.title, formatDateOrEra(sourceItem)], ', ');
  return {
    referenceText: trimToNull(fields.referenceText) ?? sourceText,
    candidateMaker: trimToNull(fields.candidateMaker) ?? getPrimaryMaker(sourceItem),
  };
}
