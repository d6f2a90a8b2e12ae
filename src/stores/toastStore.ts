import { create } from 'zustand';

import { getErrorMessage } from '@/domain/errors';

export const useToastStore = create<{ errorMessage: string | null }>(() => ({
  errorMessage: null,
}));

/** Reports the failure of a write that has no form to show it, such as a tap on a star. */
export function showErrorToast(error: unknown): void {
  useToastStore.setState({ errorMessage: getErrorMessage(error) });
}

export function hideToast(): void {
  useToastStore.setState({ errorMessage: null });
}
