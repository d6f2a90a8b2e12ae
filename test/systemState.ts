import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './userActions';

const systemEvents = new EventEmitter().setMaxListeners(0);

function addSystemListener(eventName: string, listener: () => void) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

/** Connects React Native's mocks to the setters below. The app starts active, with motion allowed. */
export function resetSystemState() {
  (AppState.addEventListener as jest.Mock).mockImplementation(addSystemListener);
  (AccessibilityInfo.addEventListener as jest.Mock).mockImplementation(addSystemListener);
  AppState.currentState = 'active';
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
}

async function emitSystemEvent(eventName: string, value: unknown) {
  await act(async () => systemEvents.emit(eventName, value));
  await flushUpdates();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await emitSystemEvent('change', state);
}

export async function setReduceMotion(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
  await emitSystemEvent('reduceMotionChanged', isEnabled);
}
