import { useContext, useRef, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useAutoFocus } from './autoFocus';
import { useErrorFocus } from './errorFocus';
import { Field, type FieldMessageProps } from './Field';
import { TrackInputContext } from './SheetScrollView';
import { TEXT_INPUT_APPEARANCE } from './textInputAppearance';

const FOCUS_MOVE_TIMEOUT_MS = 250;

const KEYBOARD_PROPS = {
  /** Notes and descriptions. */
  prose: { autoCapitalize: 'sentences' },
  /** Titles and transcriptions, whose old spellings autocorrect would replace. */
  title: { autoCapitalize: 'sentences', autoCorrect: false, spellCheck: false },
  name: { autoCapitalize: 'words', autoCorrect: false, spellCheck: false },
  /** Dates, lengths, prices and catalogue numbers: on iOS, digits first with letters in reach. */
  notation: {
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    keyboardType: 'numbers-and-punctuation',
  },
  integer: { keyboardType: 'number-pad' },
} satisfies Record<string, TextInputProps>;

const SIZE_CLASSES = {
  line: 'min-h-12 py-2',
  /** One line of text that wraps when it is long. */
  wrapping: 'min-h-12 py-3',
  /** Starts as one line, and grows with line breaks. */
  growing: 'min-h-12 py-3',
  paragraph: 'min-h-24 py-3',
};

export interface TextFieldProps extends FieldMessageProps {
  label: string;
  value: string | null;
  onChangeText: (text: string) => void;
  kind?: keyof typeof KEYBOARD_PROPS;
  size?: keyof typeof SIZE_CLASSES;
  placeholder?: string;
  isRequired?: boolean;
  isLabelHidden?: boolean;
  /** Marks the field without a message, when one error belongs to a row of fields. */
  isInvalid?: boolean;
  autoFocus?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  /** Replaces the default of the return key, which is to focus the next field. */
  onSubmit?: () => void;
}

export function TextField({
  label,
  value,
  onChangeText,
  kind = 'prose',
  size = 'line',
  placeholder,
  isRequired,
  isLabelHidden,
  autoFocus,
  onFocusChange,
  onSubmit,
  error,
  isInvalid = Boolean(error),
  reading,
  hint,
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = size !== 'line';
  const trackInput = useContext(TrackInputContext);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useErrorFocus(inputRef, isInvalid);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    trackInput?.(hasFocus ? inputRef.current : null);
    onFocusChange?.(hasFocus);
  }

  function handleLayout(): void {
    if (isFocused) trackInput?.(inputRef.current);
  }

  /** `setFocusTo` reports no result. `blur` acts only if the focus stayed, in the last field. */
  function focusNextField(): void {
    KeyboardController.setFocusTo('next');
    setTimeout(() => inputRef.current?.blur(), FOCUS_MOVE_TIMEOUT_MS);
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      isRequired={isRequired}
      error={error}
      reading={reading}
      hint={hint}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint ?? undefined}
        value={value ?? ''}
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        onLayout={handleLayout}
        onSubmitEditing={onSubmit ?? focusNextField}
        placeholder={placeholder}
        autoFocus={hasNativeAutoFocus}
        autoComplete="off"
        multiline={isMultiline}
        textAlignVertical={isMultiline ? 'top' : 'center'}
        {...TEXT_INPUT_APPEARANCE}
        {...getReturnKeyProps(size, onSubmit !== undefined)}
        {...KEYBOARD_PROPS[kind]}
        className={`rounded-input font-serif text-[17px] text-text ${SIZE_CLASSES[size]} ${getFrameClasses(isInvalid, isFocused)}`}
      />
    </Field>
  );
}

function getReturnKeyProps(
  size: TextFieldProps['size'],
  hasSubmitHandler: boolean,
): TextInputProps {
  if (size === 'growing' || size === 'paragraph') return { returnKeyType: 'default' };
  if (hasSubmitHandler) return { returnKeyType: 'done' };
  return { returnKeyType: 'next', submitBehavior: 'submit' };
}

/** The padding offsets the border width, so that the text stays in position. */
function getFrameClasses(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-2 border-danger bg-input px-[13px]';
  if (isFocused) return 'border-2 border-primary bg-surface px-[13px]';
  return 'border border-outline bg-input px-3.5';
}
