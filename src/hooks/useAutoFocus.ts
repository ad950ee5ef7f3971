import { createContext, useContext, useEffect, useRef } from 'react';

/** Provided by `Sheet`: true until its opening animation ends. */
export const IsSheetOpeningContext = createContext(false);

/**
 * Returns a ref callback that focuses its input once the surrounding sheet has opened. Focusing an
 * input that is still off screen scrolls the sheet out of position.
 */
export function useAutoFocus(isEnabled: boolean) {
  const inputRef = useRef<{ focus: () => void } | null | undefined>(null);
  const isSheetOpening = useContext(IsSheetOpeningContext);

  useEffect(() => {
    if (isEnabled && !isSheetOpening) inputRef.current?.focus();
  }, [isEnabled, isSheetOpening]);

  return (input: typeof inputRef.current) => {
    inputRef.current = input;
  };
}
