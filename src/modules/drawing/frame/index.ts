export { drawFrameElevation } from './frameElevation';
export { drawFramePlan } from './framePlan';
export { drawRafterDetail, type RafterDetail } from './rafterDetail';
export { createDimension, drawSlopeTriangle } from './slopeTriangle';
