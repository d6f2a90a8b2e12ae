import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** Names what the action changes or loses. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted hosts, from the app root to the topmost modal. The last one shows the dialog. */
  hostIds: string[];
}

export const useDialogStore = create<DialogState>(() => ({ request: null, hostIds: [] }));

/** Shows the app's dialog and resolves with the answer. A newer request cancels an open one. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ request: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Returns the function that unregisters the host. */
export function registerDialogHost(hostId: string): () => void {
  useDialogStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useDialogStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

export function confirmDiscard(message: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
