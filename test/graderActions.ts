import { createItemRecord } from './fixtures/records';
import { openSectionScreen } from './recordActions';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

/** Starts the app with one item that has `sections`, and opens `tab` of its Condition Grader. */
export async function openGrader(
  tab: 'Grade' | 'Notes' | 'Photos' | 'History',
  sections: Parameters<typeof createItemRecord>[1] = {},
) {
  const device = await renderApp({ records: [createItemRecord({ title: 'Islandia' }, sections)] });
  await openSectionScreen('Islandia', 'Condition');
  await pressControl('tab', tab);
  return device;
}
