export { findMarkAt } from './findMarkAt';
export { buildPartitionTree, buildPartitionTreeInSteps } from './partitionTree';
export type { PartitionNode } from './partitionTree';
export { projectCenterLines, projectFaces } from './projectFrame';
export {
  DEFAULT_CAMERA,
  NO_MAGNIFICATION,
  createProjector,
  isFiniteSolid,
  measureFrame,
} from './projector';
export { createShadeColors, getMemberTone, SEAM_WIDTH } from './shading';
export type { MemberTone } from './shading';
