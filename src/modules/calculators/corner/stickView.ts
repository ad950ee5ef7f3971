import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Quantities } from '../../../models/Calculation';
import type { DrawingView } from '../../../models/Solver';
import { pickQuantities } from '../engine/resolveInputs';
import { prefixKey } from '../engine/sideKeys';
import { CORNER_DRAWERS, type StickAngle, type StickDrawer } from './stickDrawers';

interface Side {
  /** The prefix of its keys. */
  prefix: string;
  name: string;
}

interface StickViewOptions {
  /** Absent on a roof with one pitch. */
  sides?: [Side, Side];
  /** By output key without a side's prefix. They add to the hip corner's, or replace them. */
  drawers?: Record<string, StickDrawer>;
}

export const MAIN_AND_ADJACENT: [Side, Side] = [
  { prefix: 'main', name: STICK_CAPTIONS.mainSide },
  { prefix: 'adjacent', name: STICK_CAPTIONS.adjacentSide },
];

function getSideKey(key: string, side: Side | undefined): string {
  return side ? prefixKey(side.prefix, key) : key;
}

function createLookup(quantities: Quantities, side: Side | undefined): StickAngle['getValue'] {
  return (key) => quantities[getSideKey(key, side)] ?? quantities[key] ?? NaN;
}

/** A view that draws the selected angle on its stick, or the first drawable angle while none is. */
export function createStickView({ sides, drawers }: StickViewOptions = {}): DrawingView {
  const candidates = Object.entries({ ...CORNER_DRAWERS, ...drawers }).flatMap(([key, drawer]) =>
    [undefined, ...(sides ?? [])].map((side) => ({ key: getSideKey(key, side), side, drawer })),
  );
  return {
    id: 'stick',
    label: 'On the stick',
    description:
      'The selected angle, on the face it is marked on, with the line it is measured from.',
    buildDrawing(inputs, solution, selectedKey) {
      const values = pickQuantities(solution.values);
      const solved = candidates.filter(({ key }) => key in values);
      const selected = solved.find(({ key }) => key === selectedKey) ?? solved[0];
      if (!selected) return { shapes: [], annotations: [] };

      const { key, side, drawer } = selected;
      const quantities = { ...pickQuantities(inputs), ...values };
      const oppositeSide = sides?.find((other) => other !== side);
      return drawer({
        key,
        value: values[key] ?? NaN,
        sideName: side?.name,
        getValue: createLookup(quantities, side),
        getOppositeValue: createLookup(quantities, oppositeSide),
      });
    },
  };
}
