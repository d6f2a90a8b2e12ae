import { fireEvent, screen } from '@testing-library/react-native';

import { openSectionScreen } from './recordActions';
import { flushUpdates } from './userActions';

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
