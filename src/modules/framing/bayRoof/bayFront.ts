import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Member } from '../../../models/Member';
import { cosDegrees, intersectPlanes, tanDegrees } from '../../geometry';
import {
  countSteps,
  getBearingPlane,
  hasLength,
  type JackSeries,
  placeRafter,
  placeRidge,
} from '../core';
import { type BayPlanes, type BayRoofDesign, calculateHipSetback } from './bayPlanes';

/** The ledger between the hips. There is none when it has no thickness, or the hips leave it no room. */
function placeLedger(
  design: BayRoofDesign,
  planes: BayPlanes,
  [leftHip, rightHip]: [Member, Member],
) {
  const { frontWidth, projection, ridgeThickness: thickness, ridgeDepth: depth } = design;
  const ledger: Member = {
    ...placeRidge(planes.front, {
      run: projection - thickness / 2,
      start: 0,
      end: frontWidth,
      thickness,
      depth,
    }),
    foot: [getBearingPlane(leftHip, 'right')],
    head: [getBearingPlane(rightHip, 'left')],
    mark: 'L',
    kind: 'ledger',
    label: 'Ledger',
    lineLength: frontWidth - 2 * calculateHipSetback(design),
  };
  return thickness > 0 && hasLength(ledger) ? ledger : undefined;
}

/** The front of the bay. Its rafters step from the center: commons on the ledger, then jacks. */
export function placeBayFront(design: BayRoofDesign, planes: BayPlanes, hips: [Member, Member]) {
  const { pitch, frontWidth, projection, rafterSpacing: spacing } = design;
  const stock = { thickness: design.rafterThickness, depth: design.rafterDepth };
  const { front } = planes;
  const ledger = placeLedger(design, planes, hips);
  const topCut = ledger ? getBearingPlane(ledger, 'right') : planes.house;
  const hipFaces = [getBearingPlane(hips[0], 'right'), getBearingPlane(hips[1], 'left')] as const;
  const clearHalfWidth = intersectPlanes(front.surface, topCut, hipFaces[1]).x;
  const commonSteps = countSteps(
    clearHalfWidth - stock.thickness / 2 + 2 * LENGTH_TOLERANCE,
    spacing,
  );
  const commonLength = projection / cosDegrees(pitch);

  const placeCommon = (step: number) =>
    placeRafter(front, {
      ...stock,
      mark: 'C',
      kind: 'common',
      label: 'Common',
      lineLength: commonLength,
      position: frontWidth / 2 + step * spacing,
      head: step === 0 ? [topCut, ...hipFaces] : [topCut],
    });

  // The jacks shorten from the end of the ledger line, which lies beyond the last common.
  const ledgerExcess = frontWidth / 2 - calculateHipSetback(design) - commonSteps * spacing;
  const jackSeries = hips.map((hip, index): JackSeries => ({
    ...stock,
    roofPlane: front,
    hip,
    startPosition: frontWidth / 2 + (index === 0 ? -1 : 1) * commonSteps * spacing,
    startLineLength:
      commonLength + ledgerExcess / tanDegrees(design.wallAngle / 2) / cosDegrees(pitch),
    spacing,
    markPrefix: 'FJ',
    sideLabel: 'Front',
    obstacles: [topCut],
  }));
  return {
    ledger,
    jackSeries,
    commonLength,
    commonCount: 2 * commonSteps + 1,
    placeCommonAt: (index: number) => placeCommon(index - commonSteps),
    /** Whether the commons reach the ledger's position, and are not stopped short by the hips. */
    hasFullCommon: clearHalfWidth >= 0 && (ledger !== undefined || design.ridgeThickness === 0),
  };
}
