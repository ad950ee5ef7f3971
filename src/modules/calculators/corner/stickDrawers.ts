import { FACE_CAPTIONS, STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import { drawBacking, drawFaceAngle, drawSawBevel, FACE_DIRECTIONS } from '../../drawing';

/** The selected angle, with what its drawing needs to know about the rest of the roof. */
export interface StickAngle {
  key: string;
  value: number;
  /** Absent on a roof with one pitch. */
  sideName: string | undefined;
  /** An input or result of this angle's side, or else the one that both sides share. */
  getValue: (key: string) => number;
  /** The same for the side across the hip. */
  getOppositeValue: (key: string) => number;
}

export type StickDrawer = (angle: StickAngle) => Drawing;

export const FROM_SQUARE = {
  referenceDirection: FACE_DIRECTIONS.square,
  referenceName: STICK_CAPTIONS.square,
};

export function createPlumbCutDrawer(member: string): StickDrawer {
  return ({ key, value }) =>
    drawFaceAngle({
      ...FROM_SQUARE,
      key,
      faceName: FACE_CAPTIONS.side(member),
      rotation: -value,
      slope: value,
      wasteEnd: 'right',
    });
}

export function createLevelCutDrawer(member: string): StickDrawer {
  return ({ key, value }) =>
    drawFaceAngle({
      ...FROM_SQUARE,
      key,
      faceName: FACE_CAPTIONS.side(member),
      rotation: value,
      slope: 90 - value,
      wasteEnd: 'left',
    });
}

/** A cheek at the member's upper end. A positive angle has its short point on the lower edge. */
export function createSideCutDrawer(member: string, lowerEdgeName?: string): StickDrawer {
  return ({ key, value, sideName }) =>
    drawFaceAngle({
      key,
      faceName: FACE_CAPTIONS.topEdge(member),
      referenceDirection: FACE_DIRECTIONS.left,
      referenceName: STICK_CAPTIONS.edge,
      rotation: value,
      wasteEnd: 'right',
      lowerEdgeName: lowerEdgeName ?? sideName,
      rightEndName: STICK_CAPTIONS.peak,
    });
}

export function createSawBevelDrawer(faceName: string): StickDrawer {
  return ({ key, value }) => drawSawBevel({ key, bevel: value, faceName });
}

function createBackingDrawer(member: string): StickDrawer {
  return ({ key, value, sideName, getOppositeValue }) =>
    drawBacking({
      key,
      angle: value,
      oppositeAngle: getOppositeValue('backingAngle'),
      faceName: FACE_CAPTIONS.squareEnd(member),
      referenceName: STICK_CAPTIONS.square,
      sideName,
    });
}

/** A jack lies wholly on its own side, so neither of its edges faces that side. */
export const drawJackSideCut: StickDrawer = (angle) =>
  createSideCutDrawer('jack')({ ...angle, sideName: undefined });

export const drawSheathingCut: StickDrawer = ({ key, value }) =>
  drawFaceAngle({
    key,
    faceName: STICK_CAPTIONS.sheetFace,
    referenceDirection: FACE_DIRECTIONS.right,
    referenceName: STICK_CAPTIONS.eaveEdge,
    rotation: value,
    wasteEnd: 'left',
  });

/** By output key, without a side's prefix. */
export const CORNER_DRAWERS = {
  hipPlumbAngle: createPlumbCutDrawer('hip'),
  hipLevelAngle: createLevelCutDrawer('hip'),
  hipSideCutAngle: createSideCutDrawer('hip'),
  hipSawBevelAngle: createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('hip')),
  backingAngle: createBackingDrawer('hip'),
  commonPlumbAngle: createPlumbCutDrawer('rafter'),
  commonLevelAngle: createLevelCutDrawer('rafter'),
  jackSideCutAngle: drawJackSideCut,
  jackSawBevelAngle: createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('jack')),
  sheathingAngle: drawSheathingCut,
} satisfies Record<string, StickDrawer>;
