import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

type Role = Parameters<typeof screen.findByRole>[0];

/** Lets pending promises settle and their queries render. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Returns the queries for what the user can reach: the topmost modal, else the screen. */
function getTopLayer() {
  return within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);
}

export async function pressControl(role: Role, name: string | RegExp) {
  await waitFor(() => getTopLayer().getByRole(role, { name }));
  // Queried again, because a render can replace the element while `waitFor` resolves.
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Focuses the text field named `label` and replaces its text. */
export async function fillField(label: string, text: string) {
  const input = (await waitFor(() => getTopLayer().getAllByLabelText(label))).find(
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
