import { MAX_RIB_ORDINATE_COUNT, MAX_TABULATED_RIB_COUNT } from '../../../constants/curves';
import type { Notice } from '../../../models/Calculation';
import { divideLength } from '../../geometry';
import type { Dormer } from './dormer';

/** A rib's front face. `height` is from the main roof to its crown. */
export type RibRow = Record<'distance' | 'width' | 'height', number>;

export type RibOrdinateRow = Record<'ribNumber' | 'x' | 'y', number>;

export function listRibs(dormer: Dormer, spacing: number): RibRow[] {
  return Array.from({ length: dormer.ribCount }, (_value, ribIndex) => {
    const distance = ribIndex * spacing;
    const drop = distance * dormer.closingRate;
    const width = 2 * dormer.arch.getOffset(drop - dormer.wallHeight);
    return { distance, width, height: dormer.faceHeight - drop };
  });
}

function listOrdinates({ arch }: Dormer, rib: RibRow, ribNumber: number, stepCount: number) {
  const halfWidth = rib.width / 2;
  const footHeight = Math.max(0, rib.height - arch.rise);
  return divideLength(halfWidth, stepCount).map((x): RibOrdinateRow => {
    const fallFromCrown = arch.rise - arch.getHeight(x);
    return { ribNumber, x, y: x === halfWidth ? footHeight : rib.height - fallFromCrown };
  });
}

function createNotice(code: string, parameters: Notice['parameters']): Notice {
  return { code, parameters, level: 'info', scope: 'results' };
}

/** Divides each rib's own half width into steps. The notices say how the table was shortened. */
export function tabulateRibs(
  dormer: Dormer,
  ribs: RibRow[],
  requestedStepCount: number,
): { rows: RibOrdinateRow[]; notices: Notice[] } {
  const tabulatedRibs = ribs.slice(0, MAX_TABULATED_RIB_COUNT);
  const maxRowsPerRib = Math.floor(MAX_RIB_ORDINATE_COUNT / tabulatedRibs.length);
  const stepCount = Math.min(requestedStepCount, maxRowsPerRib - 1);
  const notices: Notice[] = [];
  if (stepCount < requestedStepCount) notices.push(createNotice('ribStepsReduced', { stepCount }));
  if (tabulatedRibs.length < ribs.length) {
    notices.push(createNotice('ribOrdinatesTruncated', { maximum: MAX_TABULATED_RIB_COUNT }));
  }
  return {
    rows: tabulatedRibs.flatMap((rib, index) => listOrdinates(dormer, rib, index + 1, stepCount)),
    notices,
  };
}
