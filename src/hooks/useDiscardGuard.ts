import { createContext, useContext, useEffect } from 'react';

/** Provided by `Sheet`. The value reports whether its content holds unsaved text. */
export const SheetContext = createContext<((hasUnsavedText: boolean) => void) | undefined>(
  undefined,
);

/** While `hasUnsavedText`, the surrounding sheet asks before the user closes it. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const reportUnsavedText = useContext(SheetContext);

  useEffect(() => {
    reportUnsavedText?.(hasUnsavedText);
    return () => reportUnsavedText?.(false);
  }, [reportUnsavedText, hasUnsavedText]);
}
