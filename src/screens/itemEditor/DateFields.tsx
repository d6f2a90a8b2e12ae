import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { Field, FieldMessage } from '@/components/ui/Field';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Select } from '@/components/ui/Select';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MONTH_NAMES } from '@/domain/dates/calendar';
import type { DateKind } from '@/domain/dates/itemDate';
import { describeParsedDate } from '@/domain/dates/parseDate';
import { parseDateInput, switchDateKind, type DateTextField } from '@/domain/editor/dateInput';
import { setDateInput } from '@/domain/editor/draftUpdates';
import type { DateInput } from '@/domain/editor/editorDraft';
import { useToday } from '@/hooks/useServiceContext';

import { useDraftValue, useEditorState, useUpdateDraft } from './useEditorStore';

const KIND_OPTIONS: Option<DateKind>[] = [
  { value: 'year', label: 'Year' },
  { value: 'range', label: 'Range' },
  { value: 'exact', label: 'Exact' },
  { value: 'unknown', label: 'Unknown' },
];
const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

export function DateFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const today = useToday();
  const updateDraft = useUpdateDraft();
  const input = useDraftValue((draft) => draft.dateInput);
  const showsAllErrors = useEditorState((state) => state.showsAllErrors);
  const [isYearFocused, setIsYearFocused] = useState(false);

  const result = parseDateInput(input, today);
  const isTypingFinished = showsAllErrors || (input.kind === 'year' && !isYearFocused);
  const error = !result.ok && (isTypingFinished || !result.isIncomplete) ? result : null;
  const description =
    result.ok && input.kind === 'year' && input.yearText.trim()
      ? describeParsedDate(result.value)
      : null;
  const reading =
    description && description !== input.yearText.trim() ? `Read as ${description}` : null;

  function changeInput(changes: Partial<DateInput>): void {
    updateDraft(setDateInput({ ...input, ...changes }, today));
  }

  function bindField(field: DateTextField): Omit<TextFieldProps, 'label'> {
    return {
      value: input[field],
      onChangeText: (text) => changeInput({ [field]: text }),
      isInvalid: error?.field === field,
    };
  }

  return (
    <View className="gap-2">
      <Field label="Date">
        <SegmentedControl
          label="Kind of date"
          options={KIND_OPTIONS}
          value={input.kind}
          onChange={(kind) => changeInput(switchDateKind(input, kind, today))}
        />
      </Field>
      {input.kind === 'year' && (
        <TextField
          label="Year"
          kind="notation"
          isLabelHidden
          placeholder="1595, c. 1650, [165-?] or MDXCV"
          autoFocus={autoFocus}
          onFocusChange={setIsYearFocused}
          {...bindField('yearText')}
        />
      )}
      {input.kind === 'range' && (
        <Columns>
          <TextField label="From" kind="integer" {...bindField('yearFromText')} />
          <TextField label="To" kind="integer" {...bindField('yearToText')} />
        </Columns>
      )}
      {input.kind === 'exact' && (
        <View className="flex-row gap-2">
          <View className="w-[22%]">
            <TextField label="Day" kind="integer" {...bindField('dayText')} />
          </View>
          <View className="flex-1">
            <Select
              label="Month"
              options={MONTH_OPTIONS}
              value={input.month}
              onChange={(month) => changeInput({ month })}
            />
          </View>
          <View className="w-[29%]">
            <TextField label="Year" kind="integer" {...bindField('exactYearText')} />
          </View>
        </View>
      )}
      <FieldMessage
        error={error?.message}
        reading={reading}
        hint={input.kind === 'unknown' ? 'You can still choose an era.' : null}
      />
    </View>
  );
}
