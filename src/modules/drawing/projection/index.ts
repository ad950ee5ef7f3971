export { findMarkAt } from './findMarkAt';
export { isFiniteSolid, measureFixedFrame, measureRotatingFrame } from './frameExtent';
export { buildPartitionTree, buildPartitionTreeInSteps } from './partitionTree';
export type { PartitionNode } from './partitionTree';
export { projectCenterLines, projectFaces, visitProjectedFaces } from './projectFrame';
export { DEFAULT_CAMERA, NO_MAGNIFICATION, createProjector } from './projector';
export { createShadeColors, getMemberTone, SEAM_WIDTH } from './shading';
export type { MemberTone } from './shading';
export type { Projector } from './projector';
