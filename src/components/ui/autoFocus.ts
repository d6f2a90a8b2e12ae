import { createContext, useContext, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** True inside an overlay until its window can take the keyboard. */
export const OverlayOpeningContext = createContext(false);

/**
 * Returns the value for the `autoFocus` prop of the input. Android shows no keyboard for an input
 * that is focused while its Modal opens, so such an input is focused afterwards instead.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isOverlayOpening = useContext(OverlayOpeningContext);
  const [isFocusDeferred] = useState(autoFocus && isOverlayOpening);
  useEffect(() => {
    if (isFocusDeferred && !isOverlayOpening) inputRef.current?.focus();
  }, [inputRef, isFocusDeferred, isOverlayOpening]);
  return autoFocus && !isFocusDeferred;
}
