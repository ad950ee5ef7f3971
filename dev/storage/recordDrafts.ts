import type { RecordDraft } from '../../src/models/CalcRecord';

/** A 6/12 hip roof with a 12' run. */
export const MAIN_ROOF: RecordDraft = {
  name: 'Main roof',
  calculatorId: 'equal-hip',
  inputs: { pitch: 26.56505117707799, run: 144 },
};

/** A 4/12 rafter with an 8' run. */
export const PORCH: RecordDraft = {
  name: 'Porch',
  calculatorId: 'common-rafter',
  inputs: { pitch: 18.43494882292201, run: 96 },
};
