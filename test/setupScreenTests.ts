import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

setUpReanimated();
configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));
// The garbage collection timers of the query cache must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

/**
 * Warnings from inside the list libraries. They render from their own timers, which can fire
 * between `act` scopes, and react-native-draggable-flatlist calls InteractionManager.
 */
const LIST_LIBRARY_WARNINGS = [
  /^An update to (ForwardRef\(FlashList\)|ViewHolderCollection|VirtualizedList|PlaceholderItem) /,
  /^InteractionManager has been deprecated/,
];

for (const level of ['warn', 'error'] as const) {
  const printMessage = console[level];
  console[level] = (...parts) => {
    const message = format(...parts);
    if (!LIST_LIBRARY_WARNINGS.some((pattern) => pattern.test(message))) printMessage(...parts);
  };
}
