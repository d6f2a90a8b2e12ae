import { act, fireEvent, screen } from '@testing-library/react-native';

import { openItem, pressButton } from './userActions';

/** Exceeds the default `updateCellsBatchingPeriod`, after which a FlatList renders again. */
const LIST_BATCH_DELAY_MS = 60;

/** react-native-draggable-flatlist calls the deprecated InteractionManager when its data changes. */
export function suppressListDeprecationWarning() {
  const printWarning = console.warn;
  jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
      printWarning(message, ...details);
    }
  });
}

export async function flushListUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, LIST_BATCH_DELAY_MS)));
}

/** Opens the Provenance screen of the item `title` from the Dashboard. */
export async function openProvenance(title: string) {
  await openItem(title);
  await pressButton('Provenance & References');
  await pressButton('Open Provenance');
  await screen.findByRole('button', { name: 'Add a source' });
  await flushListUpdates();
}

export function listDisplayedSources() {
  return screen
    .getAllByRole('button', { name: /^Reorder / })
    .map((handle) => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

/** Moves an entry by one index, as a screen reader does. A drag needs the layout of a browser. */
export async function moveEntry(source: string, actionName: 'moveUp' | 'moveDown') {
  const handle = screen.getByRole('button', { name: `Reorder ${source}` });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushListUpdates();
}
