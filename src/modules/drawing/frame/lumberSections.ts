import type { Caption, Drawing } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import type { LumberSize } from '../../../models/Member';
import { createRectangle } from '../../geometry';
import { mergeDrawings } from '../curves';
import { createDimension } from './slopeTriangle';

/** A piece drawn end on. Its dimensions have the keys `${key}Thickness` and `${key}Depth`. */
export interface LumberSection extends LumberSize {
  key: string;
  caption: string;
}

export function listSectionKeys({ key }: LumberSection): [string, string] {
  return [`${key}Thickness`, `${key}Depth`];
}

export function drawSection(
  section: LumberSection,
  topLeft: Point,
  captionPosition: Pick<Caption, 'point' | 'direction'>,
): Drawing {
  const { key, caption, thickness, depth } = section;
  const topRight = { x: topLeft.x + thickness, y: topLeft.y };
  const bottomRight = { x: topRight.x, y: topLeft.y - depth };
  const keys = listSectionKeys(section);
  const points = createRectangle(topLeft.x, bottomRight.y, topRight.x, topLeft.y);
  return {
    shapes: [{ role: 'stock', isClosed: true, points, keys }],
    annotations: [
      ...createDimension(keys[0], [topLeft, topRight], 'aligned'),
      ...createDimension(keys[1], [topRight, bottomRight], 'aligned'),
      {
        type: 'caption',
        key: `${key}Caption`,
        text: caption,
        ...captionPosition,
        isPermanent: true,
      },
    ],
  };
}

/** The sections side by side with their tops level, and each one's name under it. */
export function drawSectionRow(sections: LumberSection[]): Drawing {
  const rowDepth = Math.max(...sections.map(({ depth }) => depth));
  const interval = Math.max(...sections.map(({ thickness }) => thickness)) + 1.5 * rowDepth;
  return mergeDrawings(
    ...sections.map((section, index) =>
      drawSection(
        section,
        { x: index * interval - section.thickness / 2, y: 0 },
        { point: { x: index * interval, y: -rowDepth }, direction: -90 },
      ),
    ),
  );
}
