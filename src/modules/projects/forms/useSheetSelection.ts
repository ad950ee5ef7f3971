import { useState } from 'react';

export interface SheetSelection<Subject, SheetName> {
  /** Stays set after `closeSheet`, so that a sheet keeps its content while it slides away. */
  subject: Subject | undefined;
  sheetName: SheetName | undefined;
  openSheet: (sheetName: SheetName, subject: Subject) => void;
  closeSheet: () => void;
}

/** Tracks which of several sheets is open, and for which project or record. */
export function useSheetSelection<Subject, SheetName>(): SheetSelection<Subject, SheetName> {
  const [subject, setSubject] = useState<Subject>();
  const [sheetName, setSheetName] = useState<SheetName>();
  return {
    subject,
    sheetName,
    openSheet(nextSheetName, nextSubject) {
      setSubject(nextSubject);
      setSheetName(nextSheetName);
    },
    closeSheet: () => setSheetName(undefined),
  };
}
