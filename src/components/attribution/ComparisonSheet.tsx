import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AutocompleteField } from '@/components/fields/AutocompleteField';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import {
  FEATURE_TYPE_LABELS,
  FEATURE_TYPES,
  type FeatureType,
} from '@/domain/attribution/attributionTerms';
import { parseComparisonForm } from '@/domain/attribution/comparisonForm';
import {
  getOwnPhotos,
  putComparison,
  removeComparison,
  type ComparisonWithPhotos,
} from '@/domain/attribution/comparisons';
import { formatCount } from '@/domain/text/wording';
import { useForm } from '@/hooks/useForm';
import { useRecord, useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';

import { ComparisonCitationField } from './ComparisonCitationField';
import { ComparisonPhotoFields } from './ComparisonPhotoFields';
import { ResultControl } from './ResultControl';

const FEATURE_OPTIONS = buildOptions(FEATURE_TYPES, (type) => FEATURE_TYPE_LABELS[type]);

const OBSERVATION_PLACEHOLDERS: Record<FeatureType, string> = {
  cartouche: 'Frame, figures, lettering',
  printingStyle: 'Lines, hatching, plate mark',
  borderOrnament: 'Pattern, panels, corners',
};

interface ComparisonSheetProps {
  /** A comparison of the record, or the initial values of a new one. */
  comparison: ComparisonWithPhotos;
  onClose: () => void;
}

export function ComparisonSheet({ comparison, onClose }: ComparisonSheetProps): ReactNode {
  const { comparisons } = useRecord();
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel('Save Comparison');
  const [isNew] = useState(!comparisons.some(({ id }) => id === comparison.id));
  const form = useForm(comparison, parseComparisonForm);
  const { values, setFields, errors } = form;
  const deletion = {
    message: describeDeletion(comparison),
    onDelete: () => applyUpdate(removeComparison(comparison.id)),
  };

  return (
    <FormSheet
      title={isNew ? 'New Comparison' : 'Edit Comparison'}
      subject="comparison"
      saveLabel={saveLabel}
      form={form}
      onSave={(validComparison) => applyUpdate(putComparison(validComparison))}
      onClose={onClose}
      deletion={isNew ? undefined : deletion}
    >
      <SegmentedControl
        label="Feature"
        options={FEATURE_OPTIONS}
        value={values.featureType}
        onChange={(featureType) => setFields({ featureType })}
      />
      <ComparisonPhotoFields values={values} setFields={setFields} />
      <TextField
        isRequired
        label="What you see"
        size="growing"
        placeholder={OBSERVATION_PLACEHOLDERS[values.featureType]}
        value={values.observation}
        error={errors.observation}
        onChangeText={(observation) => setFields({ observation })}
      />
      <View>
        <TextField
          label="Compared with"
          kind="title"
          size="growing"
          placeholder="A sheet, an atlas or a style"
          value={values.referenceText}
          onChangeText={(referenceText) => setFields({ referenceText })}
        />
        <ComparisonCitationField
          citationId={values.citationId}
          onChange={(citationId) => setFields({ citationId })}
        />
      </View>
      <AutocompleteField
        field="candidateMaker"
        label="Candidate maker"
        placeholder="Who may have made this sheet"
        value={values.candidateMaker}
        onChangeText={(candidateMaker) => setFields({ candidateMaker })}
      />
      <Field label="Result">
        <ResultControl value={values.result} onChange={(result) => setFields({ result })} />
      </Field>
    </FormSheet>
  );
}

function describeDeletion(comparison: ComparisonWithPhotos): string {
  const photoCount = getOwnPhotos(comparison).length;
  const photosText = photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : '';
  return `Your observation${photosText} will be removed from this sheet.`;
}
