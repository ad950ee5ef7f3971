import { calculateHipSlope, type RoofSide } from './hipCorner';
import { asinDegrees, atanDegrees, cosDegrees, sinDegrees, tanDegrees } from './trigonometry';

/** The Hawkindale angles of one roof plane that `RoofSide` lacks. Purlins are square to the roof. */
export interface TimberSide {
  /** R2: a purlin's side on the hip's side, from square. */
  purlinHousingAngle: number;
  /** R3: a purlin's side on the hip's unbacked top, from square. */
  purlinHousingTopAngle: number;
  /** R4B: a plumb face along the eave on the hip's unbacked top, from its length. */
  hipFootSideCutAngle: number;
  /** R5P: the hip's underside on a common rafter's side, from level. */
  hipPeakHousingAngle: number;
  /** R5B: the hip's underside on a plumb face along the eave, from level. */
  hipFootHousingAngle: number;
  /** A5P: blade tilt along R4P. */
  hipPeakSawBevelAngle: number;
  /** A5B: blade tilt along R4B. */
  hipFootSawBevelAngle: number;
  /** A7: the backing on a plumb cut square across the hip, from level. */
  plumbBackingAngle: number;
  /** P1: the hip's side on a purlin's side, from square. */
  purlinFaceAngle: number;
  /** P3: the hip's underside on a purlin's side, from the purlin's length. */
  purlinLipAngle: number;
  /** Blade tilt along P1. */
  purlinSawBevelAngle: number;
  /** C2: blade tilt along R3. */
  housingTopSawBevelAngle: number;
}

export function solveTimberSide(side: RoofSide): TimberSide {
  const { pitch, planAngle, backingAngle, jackSideCutAngle, hipSideCutAngle } = side;
  const hipSlope = calculateHipSlope(pitch, planAngle);
  const hipTangent = tanDegrees(hipSlope);
  const planCosine = cosDegrees(planAngle);
  const planTangent = tanDegrees(planAngle);
  const purlinHousingAngle = atanDegrees(
    (sinDegrees(pitch) * cosDegrees(pitch) * planCosine) / planTangent,
  );
  const purlinHousingTopAngle = atanDegrees(
    tanDegrees(jackSideCutAngle) * cosDegrees(backingAngle),
  );
  const hipFootSideCutAngle = atanDegrees(cosDegrees(hipSlope) * planTangent);
  return {
    purlinHousingAngle,
    purlinHousingTopAngle,
    hipFootSideCutAngle,
    hipPeakHousingAngle: atanDegrees(hipTangent * sinDegrees(planAngle)),
    hipFootHousingAngle: atanDegrees(hipTangent * planCosine),
    hipPeakSawBevelAngle: atanDegrees(sinDegrees(hipSideCutAngle) * hipTangent),
    hipFootSawBevelAngle: atanDegrees(sinDegrees(hipFootSideCutAngle) * hipTangent),
    plumbBackingAngle: atanDegrees(tanDegrees(pitch) * planCosine),
    purlinFaceAngle: atanDegrees(sinDegrees(pitch) / planTangent),
    purlinLipAngle: asinDegrees(sinDegrees(backingAngle) * cosDegrees(purlinHousingTopAngle)),
    purlinSawBevelAngle: asinDegrees(cosDegrees(pitch) * planCosine),
    housingTopSawBevelAngle: atanDegrees(
      tanDegrees(purlinHousingAngle) * cosDegrees(purlinHousingTopAngle),
    ),
  };
}
