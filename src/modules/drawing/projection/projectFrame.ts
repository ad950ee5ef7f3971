import type { ProjectedFace, ProjectedLine } from '../../../models/FrameView';
import type { Solid, Vector3 } from '../../../models/Geometry';
import { normalizeVector } from '../../geometry';
import { listVisibleFaces } from './partitionTree';
import type { PartitionNode } from './partitionTree';
import type { Projector } from './projector';
import { SHADE_COUNT } from './shading';

/** The light is high over the viewer's left shoulder and turns with the camera. */
function getLightDirection({ right }: Projector): Vector3 {
  const leftward = 0.4;
  const backward = 0.25;
  return normalizeVector({
    x: -right.x * leftward + right.y * backward,
    y: -right.y * leftward - right.x * backward,
    z: 1,
  });
}

/** The brightness of a face that the light only grazes, from 0 to 1. */
const AMBIENT_LIGHT = 0.25;

/** The visible faces in painting order: each hides only what is behind it. */
export function projectFaces(tree: PartitionNode, projector: Projector): ProjectedFace[] {
  const { x, y, z } = getLightDirection(projector);
  const { project, toCamera } = projector;
  return listVisibleFaces(tree, toCamera).map(({ points, normal, mark }) => {
    const incidence = normal.x * x + normal.y * y + normal.z * z;
    const brightness = AMBIENT_LIGHT + (1 - AMBIENT_LIGHT) * incidence;
    const shade = brightness > 0 ? Math.round(brightness * (SHADE_COUNT - 1)) : 0;
    return { points: points.map(project), mark, shade };
  });
}

/** A much cheaper picture, for a large frame while it is dragged or its tree is being built. */
export function projectCenterLines(solids: Solid[], { project }: Projector): ProjectedLine[] {
  return solids.map(({ centerLine, mark }) => ({
    points: [project(centerLine[0]), project(centerLine[1])],
    mark,
  }));
}
