import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from './TextField';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.clearAllTimers());

function renderField(props: Partial<TextFieldProps> = {}) {
  return renderAsync(<TextField label="Title" value="" onChangeText={jest.fn()} {...props} />);
}

function pressReturnKey() {
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
}

describe('the return key', () => {
  it('focuses the next field', async () => {
    await renderField();

    pressReturnKey();

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('blurs the field when no other takes the focus', async () => {
    await renderField();

    pressReturnKey();
    jest.runOnlyPendingTimers();

    expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
  });

  it('calls onSubmit instead of moving the focus', async () => {
    const onSubmit = jest.fn();
    await renderField({ onSubmit });

    pressReturnKey();

    expect(onSubmit).toHaveBeenCalledTimes(1);
    expect(KeyboardController.setFocusTo).not.toHaveBeenCalled();
  });
});

it('makes its error a native live region', async () => {
  await renderField({ error: 'Enter a title' });

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});
