import { createContext, useContext, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** One refused Save. Effects run in tree order, so the first invalid field claims the focus. */
export interface ErrorFocusRequest {
  claimFocus(): boolean;
}

export function createErrorFocusRequest(): ErrorFocusRequest {
  let isClaimed = false;
  return {
    claimFocus() {
      const isFirstClaim = !isClaimed;
      isClaimed = true;
      return isFirstClaim;
    },
  };
}

export const ErrorFocusContext = createContext<ErrorFocusRequest | null>(null);

export function useErrorFocus(inputRef: RefObject<TextInput | null>, isInvalid: boolean): void {
  const request = useContext(ErrorFocusContext);
  useEffect(() => {
    if (isInvalid && request?.claimFocus()) inputRef.current?.focus();
  }, [inputRef, isInvalid, request]);
}
