import { cosDegrees, tanDegrees } from '../trigonometry';

/** A dormer roof that runs back into a steeper main roof. */
interface SlopeIntersection {
  /** The height that the main roof gains on the dormer in each inch of level run. */
  closingRate: number;
  /** The level distance behind the face at which the main roof reaches a point `height` above it. */
  getPlanDepth: (height: number) => number;
  /** The same distance, measured up the main roof. */
  getSlopeDistance: (height: number) => number;
}

export function intersectSlopes(mainPitch: number, dormerPitch: number): SlopeIntersection {
  const closingRate = tanDegrees(mainPitch) - tanDegrees(dormerPitch);
  const mainCosine = cosDegrees(mainPitch);
  return {
    closingRate,
    getPlanDepth: (height) => height / closingRate,
    getSlopeDistance: (height) => height / closingRate / mainCosine,
  };
}
