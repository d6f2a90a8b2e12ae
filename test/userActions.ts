import { act, fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

/** Lets pending promises settle and their queries render. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export async function pressControl(role: Role, name: string | RegExp) {
  await screen.findByRole(role, { name });
  // Queried again, because a render can replace the element while `findByRole` resolves.
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Focuses the text field named `label` and replaces its text. */
export async function fillField(label: string, text: string) {
  const input = (await screen.findAllByLabelText(label)).find(
    (element) => element.props.onChangeText,
  );
  if (!input) throw new Error(`No text field has label "${label}"`);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await flushUpdates();
}

/** Opens Detail from the Dashboard. */
export async function openItem(title: string) {
  await pressButton(title);
  await screen.findByRole('button', { name: 'Edit' });
}
