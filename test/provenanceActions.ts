import { format } from 'node:util';

import { fireEvent, screen } from '@testing-library/react-native';

import { openSectionScreen } from './recordActions';
import { flushUpdates } from './userActions';

/**
 * Warnings from inside react-native-draggable-flatlist: it calls the deprecated InteractionManager,
 * and two of its components render from their own timers, which can fire between `act` scopes.
 */
const DRAGGABLE_LIST_WARNING =
  /^(InteractionManager has been deprecated|An update to (VirtualizedList|PlaceholderItem) )/;

export function suppressDraggableListWarnings() {
  for (const level of ['warn', 'error'] as const) {
    const printMessage = console[level];
    jest.spyOn(console, level).mockImplementation((...parts) => {
      if (!DRAGGABLE_LIST_WARNING.test(format(...parts))) printMessage(...parts);
    });
  }
}

/** Opens the Provenance screen of the item `title` from the Dashboard. */
export async function openProvenance(title: string) {
  await openSectionScreen(title, 'Provenance & References');
  await screen.findByRole('button', { name: 'Add a source' });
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
  await flushUpdates();
}
