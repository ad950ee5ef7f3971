import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError, Solution } from '../../../models/Calculation';
import type { Solver } from '../../../models/Solver';
import { atan2Degrees, cosDegrees, sinDegrees, tanDegrees } from '../../geometry';
import {
  createGivenCaption,
  drawTriangle,
  type Triangle,
  type TriangleInputs,
} from './triangleDrawing';

interface TriangleSolution extends Solution {
  values: Triangle;
}

/** In the order of the form's fields. */
const INPUT_KEYS = ['rise', 'run', 'diagonal', 'pitch'] as const;

function listGivenKeys(inputs: TriangleInputs): string[] {
  return INPUT_KEYS.filter((key) => inputs[key] !== undefined);
}

function validateInputs(inputs: TriangleInputs): InputError[] {
  const givenKeys = listGivenKeys(inputs);
  if (givenKeys.length < 2) {
    const inputKey = inputs.rise === undefined ? 'rise' : 'run';
    return [{ inputKey, code: 'tooFewValues', parameters: {} }];
  }
  if (givenKeys.length > 2) {
    return givenKeys
      .slice(2)
      .map((inputKey) => ({ inputKey, code: 'tooManyValues', parameters: {} }));
  }
  const leg = inputs.rise ?? inputs.run;
  if (
    leg !== undefined &&
    inputs.diagonal !== undefined &&
    inputs.diagonal <= leg + LENGTH_TOLERANCE
  ) {
    const code = inputs.rise === undefined ? 'diagonalNotOverRun' : 'diagonalNotOverRise';
    return [{ inputKey: 'diagonal', code, parameters: { leg } }];
  }
  return [];
}

function solveLegs({ rise, run, diagonal = NaN, pitch }: TriangleInputs) {
  if (pitch === undefined) {
    const solveOtherLeg = (leg = NaN) => Math.sqrt((diagonal - leg) * (diagonal + leg));
    return { rise: rise ?? solveOtherLeg(run), run: run ?? solveOtherLeg(rise) };
  }
  if (run !== undefined) return { rise: run * tanDegrees(pitch), run };
  if (rise !== undefined) return { rise, run: rise / tanDegrees(pitch) };
  return { rise: diagonal * sinDegrees(pitch), run: diagonal * cosDegrees(pitch) };
}

function calculateSolution(inputs: TriangleInputs): TriangleSolution {
  const { rise, run } = solveLegs(inputs);
  const pitch = inputs.pitch ?? atan2Degrees(rise, run);
  const diagonal = inputs.diagonal ?? Math.hypot(rise, run);
  return { values: { rise, run, diagonal, pitch, plumbAngle: pitch, levelAngle: 90 - pitch } };
}

export const triangleSolver: Solver<TriangleInputs, TriangleInputs, TriangleSolution> = {
  validateInputs,
  calculateSolution,
  views: [
    {
      id: 'guide',
      label: 'Guide',
      description: 'A right triangle.',
      isGuideOnly: true,
      buildDrawing: (_inputs, { values }) => drawTriangle(values, values, undefined),
    },
    {
      id: 'triangle',
      label: 'Triangle',
      description:
        'A right triangle with a rise of {rise}, a run of {run} and a diagonal of {diagonal}.',
      buildDrawing(inputs, { values }, selectedKey) {
        const { shapes, annotations } = drawTriangle(inputs, values, selectedKey);
        const caption = createGivenCaption(listGivenKeys(inputs), values);
        return { shapes, annotations: [...annotations, caption] };
      },
    },
  ],
};
