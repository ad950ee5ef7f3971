import type { ProjectedFace } from '../../../models/FrameView';
import type { Point, Solid } from '../../../models/Geometry';
import { listVisibleFaces } from './partitionTree';
import type { PartitionNode } from './partitionTree';
import type { Projector } from './projector';
import { SHADE_COUNT } from './shading';

// Brightness runs from 0 to 1. Top edges are bright on every slope, so that rafters stay distinct
// where the far side of a roof is seen edge-on.
const SIDE_BRIGHTNESS = 0.24;
const TOP_BRIGHTNESS = 0.72;
/** From a lamp at the viewer's left, which turns with the camera. */
const LAMP_BRIGHTNESS = 0.2;
/** In square points. The end cuts of a large frame are smaller than this, and cannot be seen. */
const MIN_VISIBLE_AREA = 0.1;

/**
 * Visits the visible faces in painting order: each hides only what is behind it. No list of them
 * is kept, because collecting that garbage would take longer than projecting a large frame.
 */
export function visitProjectedFaces(
  tree: PartitionNode,
  projector: Projector,
  visitFace: (face: ProjectedFace) => void,
): void {
  const { projectPoint, toCamera, right, scale } = projector;
  const minArea = MIN_VISIBLE_AREA / scale ** 2;
  listVisibleFaces(tree, toCamera).forEach(({ points, normal, area, mark }) => {
    if (area < minArea) return;
    const topLight = normal.z > 0 ? TOP_BRIGHTNESS * Math.sqrt(normal.z) : 0;
    const lampLight = -LAMP_BRIGHTNESS * (normal.x * right.x + normal.y * right.y);
    const brightness = Math.min(1, SIDE_BRIGHTNESS + topLight + lampLight);
    const shade = Math.round(brightness * (SHADE_COUNT - 1));
    visitFace({ points: points.map(projectPoint), mark, shade });
  });
}

/** The visible faces in painting order. */
export function projectFaces(tree: PartitionNode, projector: Projector): ProjectedFace[] {
  const faces: ProjectedFace[] = [];
  visitProjectedFaces(tree, projector, (face) => faces.push(face));
  return faces;
}

/**
 * The two ends of each center line, one after the other. This is the much cheaper picture of a
 * large frame while it is dragged or its tree is being built.
 */
export function projectCenterLines(solids: Solid[], { projectPoint }: Projector): Point[] {
  const points: Point[] = [];
  solids.forEach(({ centerLine }) =>
    points.push(projectPoint(centerLine[0]), projectPoint(centerLine[1])),
  );
  return points;
}
