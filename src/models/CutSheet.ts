import type { CalcRecord } from './CalcRecord';

/** A saved record, or a calculation that has no name or note yet. */
export type SheetRecord = Pick<CalcRecord, 'calculatorId' | 'variant' | 'inputs'> &
  Partial<Pick<CalcRecord, 'name' | 'note'>>;

/** What a cut sheet is made of: one record, or every record of a project. */
export interface SheetSource {
  title: string;
  records: SheetRecord[];
}
