import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import { createRectangle, type HipStockPlacement } from '../../geometry';
import { createCaption } from './angleMark';
import { ORIGIN } from './polar';

/** How far each roof line runs past the stock's edge, as a multiple of the thickness. */
const ROOF_LINE_LENGTH = 0.8;

/** A plumb cut square across an unbacked hip, which is shifted and dropped until both edges touch the roof. */
export function drawHipSection(placement: HipStockPlacement): Drawing {
  const { mainEdgeOffset, adjacentEdgeOffset, hipDrop } = placement;
  const thickness = mainEdgeOffset + adjacentEdgeOffset;
  const [left, right] = [-adjacentEdgeOffset, mainEdgeOffset];
  const center = (left + right) / 2;
  const bottom = -hipDrop - thickness;
  const extendRoofLine = (edgeX: number) => {
    const scale = 1 + (ROOF_LINE_LENGTH * thickness) / Math.hypot(edgeX, hipDrop);
    return { x: edgeX * scale, y: -hipDrop * scale };
  };
  const captionY = bottom + thickness / 4;

  return {
    shapes: [
      { role: 'stock', points: createRectangle(left, bottom, right, -hipDrop), isClosed: true },
      { role: 'wall', points: [extendRoofLine(left), ORIGIN, extendRoofLine(right)] },
      { role: 'guide', points: [ORIGIN, { x: 0, y: bottom }] },
      {
        role: 'rafter',
        points: [
          { x: center, y: -hipDrop },
          { x: center, y: bottom },
        ],
        keys: ['hipShift'],
      },
    ],
    annotations: [
      {
        type: 'dimension',
        key: 'hipDrop',
        from: { x: right, y: -hipDrop },
        to: ORIGIN,
        side: 'right',
        isPermanent: true,
      },
      {
        type: 'dimension',
        key: 'hipShift',
        from: ORIGIN,
        to: { x: center, y: -hipDrop },
        side: 'top',
        isPermanent: true,
      },
      {
        type: 'dimension',
        key: 'hipThickness',
        from: { x: left, y: bottom },
        to: { x: right, y: bottom },
        side: 'bottom',
        isPermanent: true,
      },
      createCaption('mainSide', STICK_CAPTIONS.mainSide, { x: right, y: captionY }, 0),
      createCaption('adjacentSide', STICK_CAPTIONS.adjacentSide, { x: left, y: captionY }, 180),
    ],
  };
}
