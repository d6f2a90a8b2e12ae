import { useState, type ReactNode } from 'react';

import { LengthUnitControl } from '@/components/fields/LengthUnitControl';
import { Card, CardHeader } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { TextField } from '@/components/ui/TextField';
import { parseLengthText, setLengthText, setLengthUnit } from '@/domain/editor/draftUpdates';
import type { LengthField } from '@/domain/editor/editorDraft';
import { formatLength } from '@/domain/lengths/length';

import { useDraftValue, useEditorState, useUpdateDraft } from './useEditorStore';

export function SizeCard(): ReactNode {
  const updateDraft = useUpdateDraft();
  const lengthUnit = useDraftValue((draft) => draft.lengthUnit);
  return (
    <Card>
      <CardHeader icon="resize-outline" title="Size">
        <LengthUnitControl
          value={lengthUnit}
          onChange={(unit) => updateDraft(setLengthUnit(unit))}
        />
      </CardHeader>
      <Columns>
        <LengthInput field="imageHeightMm" label="Image height" />
        <LengthInput field="imageWidthMm" label="Image width" />
      </Columns>
      <Columns>
        <LengthInput field="sheetHeightMm" label="Sheet height" />
        <LengthInput field="sheetWidthMm" label="Sheet width" />
      </Columns>
    </Card>
  );
}

function LengthInput({ field, label }: { field: LengthField; label: string }): ReactNode {
  const updateDraft = useUpdateDraft();
  const text = useDraftValue((draft) => draft.lengthTexts[field]);
  const unit = useDraftValue((draft) => draft.lengthUnit);
  const [isFocused, setIsFocused] = useState(false);
  const showsError = useEditorState((state) => state.showsAllErrors) || !isFocused;
  const result = parseLengthText(text, unit);
  const otherUnit = unit === 'cm' ? 'in' : 'cm';

  return (
    <TextField
      label={label}
      kind="notation"
      value={text}
      onChangeText={(nextText) => updateDraft(setLengthText(field, nextText))}
      onFocusChange={setIsFocused}
      error={!result.ok && showsError ? result.message : null}
      hint={result.ok && result.value !== null ? formatLength(result.value, otherUnit) : null}
    />
  );
}
