import type { FakeDevice } from './fakes/fakeDevice';
import { openItem, pressButton } from './userActions';

const SCREEN_BUTTON_NAMES = {
  Attribution: 'Open Workspace',
  Condition: 'Open Condition Grader',
  'Provenance & References': 'Open Provenance',
};

/** Opens, from the Dashboard, the screen that edits `section` of the item named `title`. */
export async function openSectionScreen(title: string, section: keyof typeof SCREEN_BUTTON_NAMES) {
  await openItem(title);
  await pressButton(section);
  await pressButton(SCREEN_BUTTON_NAMES[section]);
}

/** Returns the first record that `device` stores. */
export function getStoredRecord(device: FakeDevice) {
  return [...device.database.records.values()][0];
}
