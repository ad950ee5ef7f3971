import type { Annotation, Dimension, Drawing, Shape } from '../../../models/Drawing';

export interface Triangle {
  rise: number;
  run: number;
  diagonal: number;
  pitch: number;
  plumbAngle: number;
  levelAngle: number;
}

/** Exactly two are given. */
export type TriangleInputs = Partial<Pick<Triangle, 'rise' | 'run' | 'diagonal' | 'pitch'>>;

type Side = Pick<Dimension, 'from' | 'to' | 'side'> & { key: keyof TriangleInputs };

/** The right-angle mark, as a fraction of the shorter leg. */
const SQUARE_MARK_SIZE = 0.12;

/** The sides in `inputs` are drawn solid, and the others dashed. */
export function drawTriangle(
  inputs: TriangleInputs,
  { rise, run }: Triangle,
  selectedKey: string | undefined,
): Drawing {
  const foot = { x: 0, y: 0 };
  const corner = { x: run, y: 0 };
  const peak = { x: run, y: rise };
  const sides: Side[] = [
    { key: 'run', from: foot, to: corner, side: 'bottom' },
    { key: 'rise', from: corner, to: peak, side: 'right' },
    { key: 'diagonal', from: foot, to: peak, side: 'aligned' },
  ];
  const markSize = SQUARE_MARK_SIZE * Math.min(rise, run);
  const squareMark = [
    { x: run - markSize, y: 0 },
    { x: run - markSize, y: markSize },
    { x: run, y: markSize },
  ];
  // The pitch and the plumb angle are the same corner, so only one of them is marked.
  const showsPitch =
    selectedKey === 'pitch' || (inputs.pitch !== undefined && selectedKey !== 'plumbAngle');
  const slopeKey = showsPitch ? 'pitch' : 'plumbAngle';

  const shapes: Shape[] = [
    { role: 'surface', points: [foot, corner, peak], isClosed: true },
    { role: 'wall', points: squareMark },
    ...sides.map(({ key, from, to }): Shape => ({
      role: inputs[key] === undefined ? 'guide' : 'beam',
      points: [from, to],
      keys: [key],
    })),
  ];
  const annotations: Annotation[] = [
    ...sides.map((side): Dimension => ({ ...side, type: 'dimension', isPermanent: true })),
    { type: 'angle', key: slopeKey, vertex: foot, from: corner, to: peak, isPermanent: true },
    { type: 'angle', key: 'levelAngle', vertex: peak, from: foot, to: corner },
  ];
  return { shapes, annotations };
}

/** Names the two given values, in the empty corner above the diagonal. Their keys are their names. */
export function createGivenCaption(givenKeys: string[], { rise, run }: Triangle): Annotation {
  return {
    type: 'caption',
    key: 'given',
    text: `Given: ${givenKeys.join(' and ')}`,
    point: { x: 0.15 * run, y: rise + 0.05 * run },
    isPermanent: true,
  };
}
