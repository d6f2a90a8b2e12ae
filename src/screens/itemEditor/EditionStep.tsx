import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { setPrintRunText } from '@/domain/editor/draftUpdates';
import { parsePrintRun } from '@/domain/records/fieldRules';

import { DraftAutocompleteField, DraftTextField } from './ItemFields';
import { LanguagesField } from './LanguagesField';
import { useDraftValue, useUpdateDraft } from './useEditorStore';

export function EditionStep(): ReactNode {
  return (
    <>
      <Card>
        <CardHeader icon="book-outline" title="Edition" />
        <DraftTextField
          field="editionStatement"
          size="growing"
          placeholder="Edition, state or issue"
        />
        <DraftAutocompleteField field="sourceAtlas" placeholder="The atlas or book it came from" />
        <DraftAutocompleteField field="publicationPlace" />
        <LanguagesField />
      </Card>
      <Card>
        <CardHeader icon="color-palette-outline" title="Printing" />
        <DraftAutocompleteField field="projection" kind="title" />
        <DraftAutocompleteField field="printingTechnique" kind="title" />
        <DraftAutocompleteField field="coloring" kind="title" />
        <PrintRunField />
      </Card>
    </>
  );
}

function PrintRunField(): ReactNode {
  const updateDraft = useUpdateDraft();
  const text = useDraftValue((draft) => draft.printRunText);
  const result = parsePrintRun(text);
  return (
    <TextField
      label="Print run"
      kind="integer"
      placeholder="Number of copies, if known"
      value={text}
      onChangeText={(nextText) => updateDraft(setPrintRunText(nextText))}
      error={result.ok ? null : result.message}
    />
  );
}
