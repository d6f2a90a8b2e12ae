import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard, Modal, ScrollView, TextInput } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { TextField } from './TextField';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 48;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

function renderSheet({ autoFocus = false } = {}) {
  return renderAsync(
    <BottomSheet title="New Source" onClose={jest.fn()}>
      <TextField label="Source" value="" onChangeText={jest.fn()} autoFocus={autoFocus} />
    </BottomSheet>,
  );
}

it('dismisses the keyboard of the screen that it covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a field with autoFocus', () => {
  beforeEach(() => renderSheet({ autoFocus: true }));

  it('is not focused while the sheet opens', () => {
    expect(screen.getByLabelText('Source')).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('is focused after the sheet is shown', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    act(() => jest.runOnlyPendingTimers());

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});

describe('a focused field', () => {
  function setViewportHeight(height: number) {
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  beforeEach(async () => {
    jest
      .mocked(TextInput.prototype.measureLayout)
      .mockImplementation((_content, onSuccess) => onSuccess(0, FIELD_TOP, 350, FIELD_HEIGHT));
    await renderSheet();
    setViewportHeight(600);
    fireEvent(screen.getByLabelText('Source'), 'focus');
  });

  it('causes no scroll while it is visible', () => {
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('is scrolled into view when the keyboard shrinks the sheet', () => {
    const viewportHeight = 250;

    setViewportHeight(viewportHeight);

    const [{ y: offset }] = (ScrollView.prototype.scrollTo as jest.Mock).mock.lastCall;
    expect(offset).toBeLessThan(FIELD_TOP);
    expect(offset + viewportHeight).toBeGreaterThan(FIELD_TOP + FIELD_HEIGHT);
  });
});
