import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { buildCitationValues, type CitationContent } from '@/domain/citations/citationForm';
import { suggestStandardReferences } from '@/domain/citations/standardReferences';
import { joinParts } from '@/domain/text/wording';
import { useCitationUsages } from '@/hooks/useCitations';

import { CitationOptions } from './CitationOptions';
import type { CitationForm } from './useCitationForm';

const MAX_SUGGESTION_COUNT = 3;

interface WorkFieldsProps {
  form: CitationForm;
  /** A new citation starts with the focus in its title, and is offered the standard references. */
  isNewCitation: boolean;
}

/** The title, author and year of a cited work. */
export function WorkFields({ form, isNewCitation }: WorkFieldsProps): ReactNode {
  const { values, errors, setFields } = form;
  return (
    <>
      <TextField
        label="Work"
        kind="name"
        placeholder="Title of the book or article"
        isRequired
        autoFocus={isNewCitation}
        value={values.work}
        onChangeText={(work) => setFields({ work })}
        error={errors.work}
      />
      {isNewCitation && <ReferenceSuggestions form={form} />}
      <TextField
        label="Author"
        kind="name"
        value={values.author}
        onChangeText={(author) => setFields({ author })}
      />
      <TextField
        label="Year"
        kind="integer"
        value={values.year}
        onChangeText={(year) => setFields({ year })}
        error={errors.year}
      />
    </>
  );
}

function ReferenceSuggestions({ form }: { form: CitationForm }): ReactNode {
  const typedText = joinParts([form.values.work, form.values.author], ' ');
  const usages = useCitationUsages(typedText).rows ?? [];
  if (typedText === '') return null;

  const libraryCitations = usages.map((usage) => usage.citation);
  const references = suggestStandardReferences(typedText, libraryCitations)
    .filter(({ work, author }) => work !== form.values.work || author !== form.values.author)
    .slice(0, MAX_SUGGESTION_COUNT);

  function fillFields(reference: CitationContent): void {
    const { work, author, year } = buildCitationValues(reference);
    form.setFields({ work, author, year });
  }

  return <CitationOptions label="Standard references" options={references} onSelect={fillFields} />;
}
